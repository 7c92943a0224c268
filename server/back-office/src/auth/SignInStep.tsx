import { Button, Stack, TextField, Typography } from '@mui/material';
import type { UseMutationResult } from '@tanstack/react-query';
import type { InputHTMLAttributes, ReactElement, SyntheticEvent } from 'react';

interface SignInStepProps {
  title: string;
  description: string;
  label: string;
  input: InputHTMLAttributes<HTMLInputElement>;
  value: string;
  onChange: (value: string) => void;
  submitLabel: string;
  mutation: UseMutationResult<unknown, Error, void>;
  onBack?: () => void;
}

export function SignInStep({
  title,
  description,
  label,
  input,
  value,
  onChange,
  submitLabel,
  mutation,
  onBack,
}: SignInStepProps): ReactElement {
  function submitStep(event: SyntheticEvent): void {
    event.preventDefault();
    mutation.mutate();
  }

  return (
    <Stack component="form" spacing={2} onSubmit={submitStep}>
      <div>
        <Typography variant="h1">{title}</Typography>
        <Typography color="textSecondary" sx={{ mt: 0.5, mb: 1 }}>
          {description}
        </Typography>
      </div>
      <TextField
        label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        error={mutation.isError}
        helperText={mutation.error?.message}
        slotProps={{ htmlInput: { ...input, required: true, autoFocus: true } }}
      />
      <Button type="submit" variant="contained" size="large" loading={mutation.isPending}>
        {submitLabel}
      </Button>
      {onBack && <Button onClick={onBack}>Send a new code</Button>}
    </Stack>
  );
}
