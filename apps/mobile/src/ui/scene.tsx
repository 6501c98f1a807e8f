import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import bookmark from '../../assets/scenes/bookmark.webp';
import calendar from '../../assets/scenes/calendar.webp';
import celebration from '../../assets/scenes/celebration.webp';
import cleanPan from '../../assets/scenes/clean-pan.webp';
import cookbook from '../../assets/scenes/cookbook.webp';
import emptyPlate from '../../assets/scenes/empty-plate.webp';
import firstMeal from '../../assets/scenes/first-meal.webp';
import gift from '../../assets/scenes/gift.webp';
import groceryList from '../../assets/scenes/grocery-list.webp';
import house from '../../assets/scenes/house.webp';
import invitation from '../../assets/scenes/invitation.webp';
import missingPage from '../../assets/scenes/missing-page.webp';
import portions from '../../assets/scenes/portions.webp';
import recipeBox from '../../assets/scenes/recipe-box.webp';
import recipeImport from '../../assets/scenes/recipe-import.webp';
import recipeTransfer from '../../assets/scenes/recipe-transfer.webp';
import sharedPizza from '../../assets/scenes/shared-pizza.webp';
import sharedTable from '../../assets/scenes/shared-table.webp';
import signIn from '../../assets/scenes/sign-in.webp';
import timer from '../../assets/scenes/timer.webp';
import { useHasLargeText } from './font-scale.tsx';

const SCENES = {
  bookmark,
  calendar,
  celebration,
  cleanPan,
  cookbook,
  emptyPlate,
  firstMeal,
  gift,
  groceryList,
  house,
  invitation,
  missingPage,
  portions,
  recipeBox,
  recipeImport,
  recipeTransfer,
  sharedPizza,
  sharedTable,
  signIn,
  timer,
};

export type SceneName = keyof typeof SCENES;

/** The decorative still life of one state of the app, rendered from `content/scenes`. */
export function Scene({ name }: { name: SceneName }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View aria-hidden style={[styles.frame, hasLargeText && styles.smallFrame]}>
      <Image
        source={SCENES[name]}
        alt=""
        contentFit="contain"
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', maxWidth: 340, aspectRatio: 900 / 576 },
  smallFrame: { maxWidth: 180 },
});
