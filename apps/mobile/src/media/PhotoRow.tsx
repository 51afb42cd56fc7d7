import type { ReactNode } from 'react';
import { Grow, makeStyles, RADIUS, SPACE, Text, Touchable } from '../kit/index.ts';
import { Photo } from './Photo.tsx';

interface Props {
  photoKey: string | undefined;
  title: string;
  onPress(): void;
  children: ReactNode;
}

/** A list's entry for anything that has a photo. */
export function PhotoRow({ photoKey, title, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="link" onPress={onPress} style={styles.row}>
      {photoKey !== undefined && <Photo photoKey={photoKey} size="thumb" style={styles.photo} />}
      <Grow gap="xs">
        <Text variant="label">{title}</Text>
        {children}
      </Grow>
    </Touchable>
  );
}

const useStyles = makeStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
    backgroundColor: theme.surface,
  },
  photo: { width: 88, minHeight: 88, alignSelf: 'stretch', borderRadius: RADIUS.md },
}));
