import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { toast } from "sonner-native";

import { Segmented } from "@/components/segmented";
import { IMAGE_SIZE_IDS } from "@/constants/day-image";
import { TEXT } from "@/constants/texts";
import { type ImageChoices, setImageChoices } from "@/hooks/use-image-choices";
import type { PictureSize } from "@/lib/day-image/layout";

import { ThemeSwatches } from "./theme-swatches";
import { WeightSwitch } from "./weight-switch";

type ImageOptionsProps = {
  choices: ImageChoices;
  hasWeight: boolean;
  offersTall: boolean;
  /** Tall suits one long day, so it is not remembered as the other sizes are. */
  tall: boolean;
  onTall: (tall: boolean) => void;
};

export const ImageOptions = ({
  choices,
  hasWeight,
  offersTall,
  tall,
  onTall,
}: ImageOptionsProps): ReactElement => {
  const sizes: readonly PictureSize[] = offersTall
    ? [...IMAGE_SIZE_IDS, "tall"]
    : IMAGE_SIZE_IDS;
  const choose = (change: Partial<ImageChoices>): void =>
    void setImageChoices({ ...choices, ...change }).catch(() =>
      toast.error(TEXT.common.saveFailed),
    );

  return (
    <>
      <View style={styles.looks}>
        <ThemeSwatches
          value={choices.theme}
          onChange={(theme) => choose({ theme })}
        />
        {hasWeight && (
          <WeightSwitch
            hidden={choices.hideWeight}
            onChange={(hideWeight) => choose({ hideWeight })}
          />
        )}
      </View>
      <Segmented
        label={TEXT.dayImage.size}
        maxScale={1.3}
        choices={sizes.map((value) => ({
          value,
          label: TEXT.dayImage.sizes[value],
        }))}
        value={tall ? "tall" : choices.size}
        onChange={(size) => {
          onTall(size === "tall");
          if (size !== "tall") choose({ size });
        }}
      />
    </>
  );
};

const styles = StyleSheet.create({
  looks: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
});
