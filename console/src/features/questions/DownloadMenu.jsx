import { Button, Menu } from '@mantine/core';
import { IoDownloadOutline } from 'react-icons/io5';

import { useDownloadSpreadsheet } from './api';

export default function DownloadMenu({ label, path, fileStem, params }) {
  const download = useDownloadSpreadsheet(path, fileStem, params);
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <Button
          variant="default"
          loading={download.isPending}
          leftSection={<IoDownloadOutline size={16} aria-hidden />}
        >
          {label}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item onClick={() => download.mutate('xlsx')}>Excel (XLSX)</Menu.Item>
        <Menu.Item onClick={() => download.mutate('csv')}>CSV</Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
