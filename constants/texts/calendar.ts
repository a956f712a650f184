export const calendar = {
  empty: "No training logged yet. Tap + to start.",
};
