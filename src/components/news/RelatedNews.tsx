import type { ReactElement } from 'react';
import { NewsSection } from './NewsSection';

export function RelatedNews({ horseId }: { horseId: string }): ReactElement {
  return <NewsSection title="Related news" maxCount={5} filter={{ horseId }} />;
}
