import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { TextLink, type TextLinkProps } from './TextLink';
import { WrappingRow } from './WrappingRow';

interface SectionHeadingProps {
  title: string;
  action?: TextLinkProps;
}

export function SectionHeading({ title, action }: SectionHeadingProps): ReactElement {
  return (
    <WrappingRow className="-mb-2 mt-1 min-h-11">
      <AppText role="heading" variant="headline" className="max-w-full py-1.5">
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </WrappingRow>
  );
}
