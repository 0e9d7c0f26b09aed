import { Button, Card, Table, VisuallyHidden } from '@mantine/core';

import QueryContent from './QueryContent';

/** `columns` is a list of `{ title, render(row), align, width, isTitleHidden, header }`. */
export function RowsTable({ rows, columns, getRowKey = (row) => row.id, minWidth = 560 }) {
  return (
    <Table.ScrollContainer minWidth={minWidth} type="native" tabIndex={0}>
      <Table highlightOnHover>
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ title, header, align, width, isTitleHidden }) => (
              <Table.Th key={title} ta={align} w={width}>
                {header ?? (isTitleHidden ? <VisuallyHidden>{title}</VisuallyHidden> : title)}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row, index) => (
            <Table.Tr key={getRowKey(row)}>
              {columns.map(({ title, align, render }) => (
                <Table.Td key={title} ta={align}>
                  {render(row, index)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

/** A card with the rows of a query, in every state. */
export default function DataTable({ query, empty, ...tableProps }) {
  return (
    <Card padding={0}>
      <QueryContent query={query}>
        {(rows) => (rows.length > 0 ? <RowsTable rows={rows} {...tableProps} /> : empty)}
      </QueryContent>
      {query.hasNextPage && (
        <Button
          variant="subtle"
          m="xs"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          Load more
        </Button>
      )}
    </Card>
  );
}
