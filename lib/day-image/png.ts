import { Directory, File, Paths } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { IMAGE_WIDTH } from "@/constants/day-image";

import type { CapturePng } from "./png-types";

/** Gives the view one screen pixel for each of the image's, so that a capture never rescales. */
export const toPoints = (pixels: number): number => pixels / PixelRatio.get();

const copyFolder = (): Directory => new Directory(Paths.cache, "day-image");

export const discardSharedCopy = (): void => {
  const folder = copyFolder();
  if (folder.exists) folder.delete();
};

/**
 * The app that receives a file may read it long after the sheet has closed, so
 * it gets a copy that stays until the next one takes its place.
 */
const namedCopy = (capture: string, fileName: string): string => {
  discardSharedCopy();
  const folder = copyFolder();
  folder.create();
  const copy = new File(folder, fileName);
  // iOS gives a bare path.
  new File(capture.replace(/^\//, "file:///")).copySync(copy);
  return copy.uri;
};

export const capturePng: CapturePng = async ({ height }, view) => {
  const measure = (pixels: number): number =>
    Platform.OS === "ios" ? toPoints(pixels) : pixels;
  const capture = await captureRef(view, {
    format: "png",
    width: measure(IMAGE_WIDTH),
    height: measure(height),
    // The default way on iOS leaves a tall view blank.
    useRenderInContext: true,
  });

  // The permission prompt can outlast the capture, so each action copies it first.
  return {
    share: async (fileName) => {
      const uri = namedCopy(capture, fileName);
      await shareAsync(uri, { mimeType: "image/png", UTI: "public.png" });
      return "closed";
    },
    save: async (fileName) => {
      const uri = namedCopy(capture, fileName);
      const { granted } = await requestPermissionsAsync(true);
      if (!granted) return "refused";
      await Asset.create(uri);
      return "saved";
    },
    release: () => releaseCapture(capture),
  };
};
