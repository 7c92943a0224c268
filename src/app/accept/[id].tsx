import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

/** The universal link. On the server, /transfers/<id> is an API route, so the link has its own path. */
export default function TransferLinkScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  return <Redirect href={{ pathname: '/transfers/[id]', params }} />;
}
