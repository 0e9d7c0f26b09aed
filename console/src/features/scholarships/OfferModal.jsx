import { Modal, NumberInput, Select, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { DateTimePicker } from '@mantine/dates';
import { hasLength, isInRange, isNotEmpty, useForm } from '@mantine/form';

import FormActions from '../../components/FormActions';
import { convertIsoToIstInput, convertIstInputToIso } from '../../utils/dates';
import { EXAMS } from '../../utils/labels';
import { useSaveOffer } from './api';

const NEW_OFFER = {
  institution: '',
  benefit: '',
  benefitHi: '',
  exam: 'JEE',
  minPercentile: 90,
  minTests: 3,
  seats: 10,
  closesAt: null,
};
const validateText = hasLength({ min: 3, max: 150 }, 'Use 3 to 150 characters.');

/** Creates an offer, or edits `offer`. */
export default function OfferModal({ offer, onClose }) {
  const form = useForm({
    initialValues: offer
      ? { ...offer, benefitHi: offer.benefitHi ?? '', closesAt: convertIsoToIstInput(offer.closesAt) }
      : NEW_OFFER,
    validate: {
      institution: validateText,
      benefit: validateText,
      benefitHi: (text) => (text.trim() ? validateText(text) : null),
      minPercentile: isInRange({ min: 0, max: 99.99 }, 'Enter 0 to 99.99.'),
      minTests: isInRange({ min: 1, max: 100 }, 'Enter 1 to 100.'),
      seats: isInRange({ min: 1, max: 100_000 }, 'Enter 1 to 1,00,000.'),
      closesAt: isNotEmpty('Choose when applications close.'),
    },
    transformValues: (values) => ({
      ...values,
      benefitHi: values.benefitHi.trim() || null,
      closesAt: convertIstInputToIso(values.closesAt),
    }),
  });
  const saveOffer = useSaveOffer(offer?.id);

  return (
    <Modal
      opened
      size="lg"
      title={offer ? 'Edit offer' : 'New offer'}
      closeOnClickOutside={false}
      onClose={onClose}
    >
      <Stack
        component="form"
        onSubmit={form.onSubmit((values) => saveOffer.mutate(values, { onSuccess: onClose }))}
      >
        <TextInput label="Institution" data-autofocus {...form.getInputProps('institution')} />
        <TextInput
          label="What the student gets"
          placeholder="50% off the one-year course"
          {...form.getInputProps('benefit')}
        />
        <TextInput label="The same in Hindi (optional)" lang="hi" {...form.getInputProps('benefitHi')} />
        <SimpleGrid cols={{ base: 2, sm: 4 }}>
          <Select label="Exam" data={EXAMS} allowDeselect={false} {...form.getInputProps('exam')} />
          <NumberInput
            label="Min. percentile"
            decimalScale={2}
            hideControls
            {...form.getInputProps('minPercentile')}
          />
          <NumberInput
            label="Min. tests"
            allowDecimal={false}
            hideControls
            {...form.getInputProps('minTests')}
          />
          <NumberInput label="Seats" allowDecimal={false} hideControls {...form.getInputProps('seats')} />
        </SimpleGrid>
        <DateTimePicker
          label="Applications close (IST)"
          valueFormat="D MMM YYYY, h:mm a"
          defaultTimeValue="23:59"
          ariaLabels={{ previousMonth: 'Previous month', nextMonth: 'Next month' }}
          submitButtonProps={{ 'aria-label': 'Confirm the closing time' }}
          {...form.getInputProps('closesAt')}
        />
        <FormActions mutation={saveOffer} onCancel={onClose} />
      </Stack>
    </Modal>
  );
}
