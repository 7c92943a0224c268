import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-admin';

/** For a field whose empty value is "". A plain TextInput sends null. */
export function OptionalTextInput(props: TextInputProps): ReactElement {
  return <TextInput defaultValue="" parse={(text: string) => text} {...props} />;
}
