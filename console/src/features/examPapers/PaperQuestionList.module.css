.row {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 12px;
  border-top: 1px solid var(--outline);
}
.row:hover {
  background: var(--insetBackground);
}
.row[data-drop-edge='top'] {
  box-shadow: inset 0 3px 0 var(--primary);
}
.row[data-drop-edge='bottom'] {
  box-shadow: inset 0 -3px 0 var(--primary);
}

.handle {
  flex: none;
  color: var(--foregroundTertiary);
  cursor: grab;
}

.action:disabled {
  background: none;
}
