import ListRow from '../../components/ListRow';

/** An action in a sheet: a `ListRow` without the chevron. */
export default function MenuRow(rowProps) {
  return <ListRow trailing={false} {...rowProps} />;
}
