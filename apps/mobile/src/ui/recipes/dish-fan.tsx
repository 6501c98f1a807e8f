import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/create-themed-styles.ts';
import type { BundledDishName } from './bundled-dishes.ts';
import { DishTile } from './dish-tile.tsx';

interface DishFanProps {
  names?: [left: BundledDishName, center: BundledDishName, right: BundledDishName];
}

/** Three fanned dish pictures: the illustration of an `EmptyState`. */
export function DishFan({
  names = ['curry', 'shakshuka', 'linguine'],
}: DishFanProps): ReactElement {
  const styles = useStyles();
  const [leftName, centerName, rightName] = names;
  return (
    <View style={styles.fan}>
      <DishTile name={leftName} style={[styles.side, styles.left]} />
      <DishTile name={rightName} style={[styles.side, styles.right]} />
      <DishTile name={centerName} style={styles.center} />
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  fan: { alignItems: 'center', width: '100%', maxWidth: 350, aspectRatio: 1.66 },
  side: { position: 'absolute', top: '15%', width: '47%' },
  left: { left: '3%', transform: [{ rotate: '-11deg' }] },
  right: { right: '3%', transform: [{ rotate: '11deg' }] },
  center: { width: '55%', boxShadow: shadows.floating },
}));
