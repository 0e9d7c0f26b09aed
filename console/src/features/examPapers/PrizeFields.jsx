import { ActionIcon, Button, Group, NumberInput, Text } from '@mantine/core';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';

const MAX_BAND_COUNT = 12;
const RUPEE_INPUT_PROPS = {
  leftSection: '₹',
  allowDecimal: false,
  allowNegative: false,
  thousandSeparator: ',',
  thousandsGroupStyle: 'lakh',
  hideControls: true,
};

export default function PrizeFields({ form, disabled }) {
  const { prizeBands } = form.values;
  return (
    <>
      <NumberInput
        label="Entry fee"
        description="Enter 0 for a free test."
        disabled={disabled}
        {...RUPEE_INPUT_PROPS}
        {...form.getInputProps('feeInr')}
      />
      {prizeBands.length === 0 && (
        <Text size="sm" c="dimmed">
          No prize bands. Students get a rank and a percentile only.
        </Text>
      )}
      {prizeBands.map((_, index) => (
        <Group key={index} gap="xs" align="flex-start" wrap="nowrap">
          <NumberInput
            label={`Band ${index + 1}: from percentile`}
            decimalScale={2}
            allowNegative={false}
            hideControls
            flex={1}
            disabled={disabled}
            {...form.getInputProps(`prizeBands.${index}.minPercentile`)}
          />
          <NumberInput
            label={`Band ${index + 1}: prize each`}
            flex={1}
            disabled={disabled}
            {...RUPEE_INPUT_PROPS}
            {...form.getInputProps(`prizeBands.${index}.prizeInr`)}
          />
          <ActionIcon
            variant="default"
            size={36}
            mt={28}
            aria-label={`Remove band ${index + 1}`}
            disabled={disabled}
            onClick={() => form.removeListItem('prizeBands', index)}
          >
            <IoTrashOutline aria-hidden />
          </ActionIcon>
        </Group>
      ))}
      <Button
        variant="light"
        w="fit-content"
        leftSection={<IoAdd size={18} aria-hidden />}
        disabled={disabled || prizeBands.length >= MAX_BAND_COUNT}
        onClick={() => form.insertListItem('prizeBands', { minPercentile: '', prizeInr: '' })}
      >
        Add band
      </Button>
    </>
  );
}
