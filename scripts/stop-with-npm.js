// npm hands SIGTERM to the shell that it runs a script in, and Debian's shell
// dies without passing it on. Preloading this file makes the signal arrive.
const shell = process.ppid;

const watch = setInterval(() => {
  if (process.ppid === shell) return;
  clearInterval(watch);
  process.kill(process.pid, "SIGTERM");
}, 250).unref();
