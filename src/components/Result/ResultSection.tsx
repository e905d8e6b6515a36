import { Children, type ReactElement, type ReactNode } from 'react';
import { Card, Divider, SectionLabel } from '@/components/shared';

interface ResultSectionProps {
  title: string;
  /** Rows, shown in one card with a divider between them. */
  children: ReactNode;
}

export function ResultSection({ title, children }: ResultSectionProps): ReactElement {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </>
  );
}
