.root {
  display: flex;
  flex-direction: column;
  gap: 0.5em;
  min-width: 0;
  overflow-wrap: break-word;
}
.root p {
  margin: 0;
  min-width: 0;
  white-space: pre-wrap;
}
.root a {
  color: var(--mantine-color-anchor);
}
.centered {
  text-align: center;
}
.item {
  display: flex;
  align-items: baseline;
  gap: 0.5em;
}
.item > span {
  flex: none;
}
.formulaPart {
  display: inline-block;
  max-width: 100%;
  padding-top: 2px;
  overflow: auto hidden;
}
.formulaPart svg {
  display: block;
  max-width: 100%;
}
.tableScroller {
  overflow-x: auto;
}
.tableScroller table {
  border-collapse: collapse;
}
.tableScroller td {
  padding: 0.3em 0.5em;
  border: 1px solid color-mix(in srgb, currentColor 25%, transparent);
}
.figure {
  display: block;
  align-self: center;
  max-width: 100%;
  max-height: 320px;
  border-radius: 6px;
}
.missingFigure {
  color: var(--mantine-color-dimmed);
}
