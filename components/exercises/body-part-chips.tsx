import type { ReactElement } from "react";

import { TEXT } from "@/constants/texts";
import { BODY_PARTS, type BodyPart } from "@/contract/records";

import { Segmented } from "../segmented";

type BodyPartChipsProps = {
  value: BodyPart;
  onChange: (bodyPart: BodyPart) => void;
};

const CHOICES = BODY_PARTS.map((value) => ({
  value,
  label: TEXT.bodyParts[value],
}));

export const BodyPartChips = (props: BodyPartChipsProps): ReactElement => (
  <Segmented
    chips
    label={TEXT.exercises.bodyPart}
    choices={CHOICES}
    {...props}
  />
);
