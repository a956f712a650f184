export { buildPreview as default } from "@/dev/web-preview";
