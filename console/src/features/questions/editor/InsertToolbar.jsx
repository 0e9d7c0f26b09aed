import { ActionIcon, FileButton, Tooltip } from '@mantine/core';
import { useRef } from 'react';
import {
  IoFlaskOutline,
  IoGitCompareOutline,
  IoGridOutline,
  IoImageOutline,
  IoListOutline,
} from 'react-icons/io5';

const IMAGE_TYPES = 'image/png,image/jpeg,image/webp,image/gif';
// `before` and `after` surround the selected text.
const SNIPPETS = [
  { label: 'Bold', symbol: <b>B</b>, before: '**', after: '**' },
  { label: 'Formula', symbol: <i>x²</i>, before: '$', after: '$' },
  { label: 'Centred formula', symbol: '∑', before: '$$', after: '$$' },
  { label: 'Chemical equation', symbol: <IoFlaskOutline />, before: '$\\ce{', after: '}$' },
  { label: 'Statement list', symbol: <IoListOutline />, before: '\n1. ', after: '\n2. \n3. \n' },
  {
    label: 'Match list',
    symbol: <IoGitCompareOutline />,
    before: '\n\n| List I | List II |\n|---|---|\n| P. ',
    after: ' | 1. |\n| Q. | 2. |\n| R. | 3. |\n| S. | 4. |\n\n',
  },
  { label: 'Table', symbol: <IoGridOutline />, before: '\n\n| ', after: ' | |\n|---|---|\n| | |\n\n' },
];

function ToolbarButton({ label, children, ...buttonProps }) {
  return (
    <Tooltip label={label}>
      <ActionIcon variant="default" size={36} aria-label={label} {...buttonProps}>
        {children}
      </ActionIcon>
    </Tooltip>
  );
}

export default function InsertToolbar({ isUploading, onInsert, onFigureFile }) {
  const resetFileRef = useRef(null);

  function chooseFigure(file) {
    if (file) onFigureFile(file);
    resetFileRef.current?.();
  }

  return (
    <ActionIcon.Group aria-label="Insert">
      {SNIPPETS.map(({ label, symbol, ...snippet }) => (
        <ToolbarButton key={label} label={label} onClick={() => onInsert(snippet)}>
          {symbol}
        </ToolbarButton>
      ))}
      <FileButton
        accept={IMAGE_TYPES}
        resetRef={resetFileRef}
        inputProps={{ 'aria-label': 'Figure file' }}
        onChange={chooseFigure}
      >
        {(buttonProps) => (
          <ToolbarButton label="Figure (or paste one)" loading={isUploading} {...buttonProps}>
            <IoImageOutline />
          </ToolbarButton>
        )}
      </FileButton>
    </ActionIcon.Group>
  );
}
