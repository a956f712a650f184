export const dayImage = {
  title: "Share Preview",
};
