import { SearchX } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '../helpers/toggled';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { QueryState } from './QueryState';
import { Row } from './Row';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCH_FROM = 9;
const MOST_SHOWN = 60;

const matches = ({ label, hint }, search) =>
  `${label} ${hint ?? ''}`.toLowerCase().includes(search.trim().toLowerCase());

function OpenChoices({
  options,
  value,
  onChange,
  onClose,
  multiple,
  searchable,
  onSearch,
  query,
  empty,
  ...sheet
}) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = onSearch ? options : options.filter((option) => matches(option, search));
  const chosen = multiple ? (value ?? []) : [value];

  function choose(option) {
    if (!multiple) onClose();
    onChange(multiple ? toggled(chosen, option.value) : option.value, option);
  }

  function changeSearch(text) {
    setSearch(text);
    onSearch?.(text);
  }

  const rows = (
    <>
      {found.slice(0, MOST_SHOWN).map((option) => (
        <Row
          key={String(option.value)}
          role={multiple ? 'checkbox' : 'radio'}
          title={option.label}
          subtitle={option.hint}
          end={option.end}
          disabled={option.disabled}
          checked={chosen.includes(option.value)}
          onPress={() => choose(option)}
        />
      ))}
      {found.length > MOST_SHOWN && (
        <Text variant="caption" align="center">
          {t('common.searchForMore')}
        </Text>
      )}
      {found.length === 0 && (
        <EmptyState
          compact
          icon={SearchX}
          tone="neutral"
          title={search ? t('common.noMatches') : (empty ?? t('common.nothingToChoose'))}
        />
      )}
    </>
  );

  return (
    <Sheet
      flush
      onClose={onClose}
      top={
        (searchable ?? (Boolean(onSearch) || options.length >= SEARCH_FROM)) && (
          <SearchBox value={search} onChangeText={changeSearch} />
        )
      }
      footer={multiple && <Button title={t('common.done')} onPress={onClose} />}
      {...sheet}
    >
      {query ? (
        <QueryState compact query={query}>
          {rows}
        </QueryState>
      ) : (
        rows
      )}
    </Sheet>
  );
}

/**
 * Picks one of `options` (`{value, label, hint}`), or several with `multiple`. Long lists get a search box.
 * With `onSearch` the caller does the searching; `query` shows the loading and failed states of the options.
 */
export function ChoiceSheet({ visible = true, options = [], ...props }) {
  return visible ? <OpenChoices options={options} {...props} /> : null;
}
