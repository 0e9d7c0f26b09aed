import { Button, Card, Center, Stack, Text, TextInput, Title } from '@mantine/core';
import { isEmail, matches, useForm } from '@mantine/form';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../api/client';
import { isTokenExpired, setToken } from '../api/token';
import BrandName from '../components/BrandName';
import Notice, { ErrorNotice } from '../components/Notice';

function CodeForm({ email, onBack }) {
  const queryClient = useQueryClient();
  const form = useForm({
    initialValues: { code: '' },
    validate: { code: matches(/^\s*[0-9]{6}\s*$/, 'Enter the 6 digits.') },
  });
  const verifyCode = useMutation({
    mutationFn: ({ code }) => apiClient.post('/auth/verify', { email, code }),
    onSuccess({ token }) {
      queryClient.removeQueries();
      setToken(token);
    },
    meta: { isErrorInline: true },
  });
  return (
    <Stack component="form" onSubmit={form.onSubmit((values) => verifyCode.mutate(values))}>
      <Text size="sm" c="dimmed">
        We sent a code to {email}. It works for 10 minutes.
      </Text>
      <TextInput
        label="6-digit code"
        size="md"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...form.getInputProps('code')}
      />
      <ErrorNotice error={verifyCode.error} />
      <Button type="submit" size="md" loading={verifyCode.isPending}>
        Sign in
      </Button>
      <Button variant="subtle" onClick={onBack}>
        Get a new code
      </Button>
    </Stack>
  );
}

export default function SignInPage() {
  const form = useForm({
    initialValues: { email: '' },
    validate: { email: isEmail('Enter your work e-mail address.') },
  });
  const requestCode = useMutation({
    mutationFn: (body) => apiClient.post('/auth/request-code', body),
    meta: { isErrorInline: true },
  });

  return (
    <Center component="main" mih="100vh" p="md">
      <title>Sign in · Kasauti console</title>
      <Card w={400} padding="xl">
        <BrandName />
        <Title order={1} mt="xl" mb="xs">
          Staff console
        </Title>
        {isTokenExpired() && (
          <Notice tone="warning" mb="md">
            Your session has ended. Sign in again in this tab to continue, with any unsaved question.
          </Notice>
        )}
        {requestCode.isSuccess ? (
          <CodeForm email={requestCode.variables.email} onBack={requestCode.reset} />
        ) : (
          <Stack component="form" noValidate onSubmit={form.onSubmit((values) => requestCode.mutate(values))}>
            <Text size="sm" c="dimmed">
              Write and review questions, run tests and approve payouts.
            </Text>
            <TextInput
              label="E-mail address"
              type="email"
              size="md"
              autoComplete="email"
              autoFocus
              {...form.getInputProps('email')}
            />
            <ErrorNotice error={requestCode.error} />
            <Button type="submit" size="md" loading={requestCode.isPending}>
              Send code
            </Button>
          </Stack>
        )}
      </Card>
    </Center>
  );
}
