import { Checkbox, Stack, Textarea, TextInput } from '@mantine/core';
import { hasLength, isEmail, useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import FormActions from '../../components/FormActions';
import Notice from '../../components/Notice';

const ROLE_DESCRIPTIONS = {
  expert: 'Writes and reviews questions',
  editor: 'Also runs tests, curates posts and moderates',
  finance: 'Reviews withdrawals, refunds and scholarships',
  admin: 'Manages staff accounts and reads the audit log',
};

export default function StaffAccountForm({ account, staffEmails, onClose }) {
  const isNew = account.id === undefined;
  const form = useForm({
    initialValues: {
      email: account.email ?? '',
      displayName: account.displayName ?? '',
      roles: account.roles ?? [],
      credentials: account.credentials ?? '',
      biography: account.biography ?? '',
    },
    validate: {
      email: (email) =>
        isNew && staffEmails.includes(email.trim().toLowerCase())
          ? 'This person is already on the staff. Edit their account instead.'
          : isEmail('Enter an e-mail address.')(email),
      displayName: hasLength({ min: 3, max: 30 }, 'Use 3 to 30 characters.'),
      roles: (roles) => (isNew && roles.length === 0 ? 'Choose at least one role.' : null),
    },
  });
  const saveAccount = useMutation({
    mutationFn: (body) => apiClient.put('/staff/accounts', body),
    onSuccess: onClose,
    meta: { successMessage: 'Staff account saved.', isErrorInline: true },
  });

  return (
    <Stack component="form" noValidate onSubmit={form.onSubmit((values) => saveAccount.mutate(values))}>
      <TextInput label="E-mail address" type="email" readOnly={!isNew} {...form.getInputProps('email')} />
      <TextInput label="Name" {...form.getInputProps('displayName')} />
      <Checkbox.Group label="Roles" {...form.getInputProps('roles')}>
        <Stack gap="xs" my={4}>
          {Object.entries(ROLE_DESCRIPTIONS).map(([role, description]) => (
            <Checkbox
              key={role}
              value={role}
              label={role}
              description={description}
              styles={{ label: { textTransform: 'capitalize' } }}
            />
          ))}
        </Stack>
      </Checkbox.Group>
      {!isNew && form.values.roles.length === 0 && (
        <Notice tone="warning">With no role, this person is signed out and loses the console.</Notice>
      )}
      <TextInput
        label="Credentials"
        description="Students see this on the tests that an expert wrote."
        maxLength={150}
        {...form.getInputProps('credentials')}
      />
      <Textarea
        label="Biography"
        autosize
        minRows={2}
        maxLength={1000}
        {...form.getInputProps('biography')}
      />
      <FormActions mutation={saveAccount} onCancel={onClose} />
    </Stack>
  );
}
