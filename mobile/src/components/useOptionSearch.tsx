import { matchesSearch } from "@inchstones/core";
import { useState, type ReactNode } from "react";
import { t } from "../i18n";
import { FieldMessage } from "./form/Field";
import { InputBox } from "./form/LabeledInput";

const MIN_OPTIONS_FOR_SEARCH = 12;

/** Filters a sheet's `options` by label. `searchField` renders nothing while they are few enough to scan. */
export function useOptionSearch<Option extends { label: string }>(
  options: Option[],
): { searchField: ReactNode; matchingOptions: Option[] } {
  const [searchText, setSearchText] = useState("");
  if (options.length < MIN_OPTIONS_FOR_SEARCH) return { searchField: null, matchingOptions: options };

  const matchingOptions = options.filter(({ label }) => matchesSearch(label, searchText));
  const searchField = (
    <>
      <InputBox
        label={t("org.search.label")}
        placeholder={t("org.search.label")}
        icon="search"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
      />
      {matchingOptions.length === 0 && <FieldMessage hint={t("org.search.emptyMessage")} />}
    </>
  );
  return { searchField, matchingOptions };
}
