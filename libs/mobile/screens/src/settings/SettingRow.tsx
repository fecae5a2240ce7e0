import { Button, ListRow, Sheet, SheetContent, Text, type ListRowProps } from '@snipstow/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export interface SettingRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'value'> {
  explanation?: string;
  /** The controls of the sheet. They save each change at once. */
  children: ReactNode;
}

/** A row that shows a setting's value, and opens a sheet to change it. */
export function SettingRow({
  explanation,
  children,
  ...rowProps
}: SettingRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow {...rowProps} hasChevron onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SheetContent title={rowProps.title}>
          {explanation !== undefined && (
            <Text variant="label" color="secondaryText">
              {explanation}
            </Text>
          )}
          {children}
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </SheetContent>
      </Sheet>
    </>
  );
}
