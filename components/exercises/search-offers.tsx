import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { GAP } from "@/constants/theme";
import { saveEdit } from "@/hooks/save-edit";
import { markExerciseHidden } from "@/lib/edits/exercises";
import { type Catalog, readExerciseName } from "@/lib/exercises/catalog";
import { exerciseSearch } from "@/lib/exercises/search";

import { Button } from "../button";

type SearchOffersProps = {
  query: string;
  catalog: Catalog;
  onCreate: (name: string) => void;
};

const MAX_HIDDEN_OFFERS = 3;

/** Offers to unhide what the search would have found, or to create the name that was typed. */
export const SearchOffers = ({
  query,
  catalog,
  onCreate,
}: SearchOffersProps): ReactElement => {
  const searchHidden = useMemo(
    () => exerciseSearch(catalog.all.filter(({ hidden }) => hidden)),
    [catalog],
  );
  const name = readExerciseName(query, catalog).value;

  return (
    <View style={styles.offers}>
      {searchHidden(query)
        .slice(0, MAX_HIDDEN_OFFERS)
        .map((exercise) => (
          <Button
            key={exercise.id}
            look="soft"
            icon="eye"
            label={TEXT.exercises.unhideNamed(exercise.name)}
            onPress={() => void saveEdit(markExerciseHidden(exercise, false))}
          />
        ))}
      {name !== undefined && (
        <Button
          look="soft"
          icon="add"
          label={TEXT.exercises.create(name)}
          onPress={() => onCreate(name)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  offers: { gap: 8, paddingTop: GAP },
});
