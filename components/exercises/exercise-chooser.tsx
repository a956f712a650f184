import type { FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  useCallback,
  useMemo,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";

import { TEXT } from "@/constants/texts";
import { GAP, GUTTER } from "@/constants/theme";
import type { Exercise } from "@/lib/exercises/catalog";
import { exerciseSearch } from "@/lib/exercises/search";
import {
  asSection,
  type ExerciseListItem,
  groupedSections,
} from "@/lib/exercises/sections";

import { EmptyState } from "../empty-state";
import { Field } from "../field";
import { Icon } from "../icon";
import { LongList } from "../long-list";
import { SectionLabel } from "../section-label";
import { ExerciseRow } from "./exercise-row";

type ExerciseChooserProps = {
  exercises: readonly Exercise[];
  recent: readonly Exercise[];
  initialQuery?: string;
  onChoose: (exercise: Exercise) => void;
  /** What to offer under a search's results. */
  renderOffers?: (query: string) => ReactElement;
};

export const RECENT_LIMIT = 12;

const keyOf = (item: ExerciseListItem): string =>
  typeof item === "string" ? item : item.exercise.id;
const typeOf = (item: ExerciseListItem): string => typeof item;

export const ExerciseChooser = ({
  exercises,
  recent,
  initialQuery = "",
  onChoose,
  renderOffers,
}: ExerciseChooserProps): ReactElement => {
  const list = useRef<FlashListRef<ExerciseListItem>>(null);
  const [query, setQuery] = useState(initialQuery);
  const searching = query.trim() !== "";

  const rest = useMemo(
    () => exercises.filter((exercise) => !recent.includes(exercise)),
    [exercises, recent],
  );
  const search = useMemo(
    () => exerciseSearch([...recent, ...rest]),
    [recent, rest],
  );
  const items = useMemo(
    () =>
      searching ? asSection(search(query)) : groupedSections(recent, rest),
    [searching, search, query, recent, rest],
  );

  const renderItem = useCallback(
    ({ item }: { item: ExerciseListItem }) =>
      typeof item === "string" ? (
        <View style={styles.section}>
          <SectionLabel>{item}</SectionLabel>
        </View>
      ) : (
        <ExerciseRow {...item} onPress={() => onChoose(item.exercise)} />
      ),
    [onChoose],
  );

  return (
    <>
      <Field
        label={TEXT.exercises.search}
        placeholder={TEXT.exercises.search}
        labelHidden
        leading={<Icon name="search" tone="muted" />}
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        style={styles.search}
        value={query}
        onChangeText={(text) => {
          setQuery(text);
          list.current?.scrollToTop();
        }}
      />
      <LongList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        ListEmptyComponent={
          <EmptyState icon="search" title={TEXT.exercises.noMatch} />
        }
        ListFooterComponent={searching ? renderOffers?.(query) : null}
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  section: { paddingTop: GAP - 4, paddingBottom: 8 },
});
