import { IconTile, ListRow, Spinner, type IconName } from '@/components/ui';
import { usePermission } from '@/context/session';
import { useIsOffline } from '@/hooks/use-is-offline';

interface AssignRowProps {
  label: string;
  subtitle?: string;
  /** What a role that may not edit sees instead. */
  readOnly: { label: string; icon: IconName };
  /** Aligns the label with rows above that start with a photo. */
  tileWidth?: number;
  isPending: boolean;
  onPress: () => void;
}

/** The row of an empty assignment. */
export function AssignRow({
  label,
  subtitle,
  readOnly,
  tileWidth,
  isPending,
  onPress,
}: AssignRowProps) {
  const canEdit = usePermission('edit_assets');
  const isOffline = useIsOffline();
  const subtitleProps = { subtitle, subtitleLineCount: 2 };

  if (!canEdit) {
    return (
      <ListRow
        title={readOnly.label}
        {...subtitleProps}
        left={<IconTile icon={readOnly.icon} tone="grey" />}
      />
    );
  }
  return (
    <ListRow
      title={label}
      titleTone="brand"
      {...subtitleProps}
      left={<IconTile icon="add" width={tileWidth} />}
      right={isPending && <Spinner />}
      disabled={isOffline || isPending}
      onPress={onPress}
    />
  );
}
