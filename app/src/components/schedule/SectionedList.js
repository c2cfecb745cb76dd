import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { Divider } from '../Divider';
import { QueryList, useListStyles } from '../QueryList';
import { SectionTitle } from '../SectionTitle';

function cellsOf({ id, title, link, rows }) {
  const last = rows.length - 1;
  const cells = rows.map((row, at) => ({
    id: `${id} ${row.id ?? row.key}`,
    section: id,
    row,
    isFirst: at === 0,
    isLast: at === last,
  }));
  return [{ id, title, link }, ...cells];
}

/** A long list of `sections`, each `{id, title, link, rows}` and drawn as a titled card. Takes what `QueryList` takes. */
export function SectionedList({ sections, renderRow, ...list }) {
  const styles = useListStyles();
  // The list leaves a gap after each item, which rows of one card close.
  const joined = { marginBottom: -useTheme().space.md };

  function renderItem({ item: { title, link, row, section, isFirst, isLast } }) {
    if (!row) return <SectionTitle title={title} link={link} />;
    return (
      <View style={[styles.row, isFirst && styles.first, isLast ? styles.last : joined]}>
        {!isFirst && <Divider />}
        {renderRow(row, section)}
      </View>
    );
  }

  return (
    <QueryList
      {...list}
      items={sections.flatMap(cellsOf)}
      getItemType={({ row }) => (row ? 'row' : 'title')}
      renderItem={renderItem}
    />
  );
}
