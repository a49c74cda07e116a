import type { ReactNode } from "react";
import { InputBox } from "../../components/form/LabeledInput";
import { StatusMessage } from "../../components/StatusMessage";
import { t } from "../../i18n";

const MIN_ITEMS_FOR_SEARCH = 6;

interface NameSearchProps {
  itemCount: number;
  value: string;
  onChange(text: string): void;
}

/** A search box that appears once a list is too long to scan. */
export function NameSearch({ itemCount, value, onChange }: NameSearchProps): ReactNode {
  if (itemCount < MIN_ITEMS_FOR_SEARCH && !value) return null;
  return (
    <InputBox
      label={t("org.search.label")}
      placeholder={t("org.search.label")}
      icon="search"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
    />
  );
}

export function NoMatchesMessage(): ReactNode {
  return (
    <StatusMessage
      icon="search"
      tone="neutral"
      title={t("org.search.emptyTitle")}
      message={t("org.search.emptyMessage")}
    />
  );
}
