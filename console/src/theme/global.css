body {
  background: var(--background);
}

:root .mantine-Card-root,
:root .mantine-AppShell-navbar,
:root .mantine-AppShell-header {
  background: var(--cardBackground);
  border-color: var(--outline);
}

:root .mantine-Input-input:not([data-error], :focus, :focus-within) {
  border-color: var(--outline);
}
:root .mantine-Input-input {
  background: var(--insetBackground);
}
/* A fixed value must stay readable. */
:root .mantine-Input-input:disabled {
  background: var(--background);
  color: var(--foregroundSecondary);
  opacity: 1;
}
:root .mantine-Radio-radio:not(:checked, :disabled),
:root .mantine-RadioIndicator-indicator:not([data-checked]),
:root .mantine-Checkbox-input:not(:checked, :disabled, [data-indeterminate]) {
  border-color: var(--foregroundTertiary);
}
:root .mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-size: 13px;
  font-weight: 600;
}
:root .mantine-Modal-title,
:root .mantine-Drawer-title {
  font-size: 17px;
  font-weight: 700;
}

:root .mantine-Table-table {
  --table-border-color: var(--outline);
  --table-hover-color: var(--insetBackground);
  font-variant-numeric: tabular-nums;
}
:root .mantine-Table-th {
  color: var(--foregroundSecondary);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
:root .mantine-Progress-root {
  background: var(--outline);
}

:root .mantine-NavLink-root {
  border-radius: 10px;
  font-weight: 600;
}
:root .mantine-NavLink-root:not([aria-current='page']) {
  color: var(--foregroundSecondary);
}

:root .mantine-SegmentedControl-root {
  border: 1px solid var(--outline);
  background: var(--cardBackground);
}
:root .mantine-SegmentedControl-indicator {
  background: var(--primary);
}
:root .mantine-SegmentedControl-label {
  color: var(--foregroundSecondary);
  font-weight: 600;
}
:root .mantine-SegmentedControl-label[data-active] {
  color: var(--onPrimary);
}
:root .mantine-SegmentedControl-control::before {
  display: none;
}
:root .mantine-Tabs-root {
  --tab-border-color: var(--outline);
}
:root .mantine-Tabs-tab {
  font-weight: 600;
}
:root .mantine-Notification-description[data-with-title] {
  color: var(--foregroundSecondary);
}
