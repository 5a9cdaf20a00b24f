import { CommonActions } from '@react-navigation/native';

import type { HomeRoutes, StackProps } from '../../navigation/routes';

/** If the Library is filtered by a tag that has been merged away, filters it by the one that is left. */
export function followMerge(
  navigation: StackProps<'RenameTag'>['navigation'],
  mergedId: string,
  survivorId: string
): void {
  const tabs = navigation.getState().routes.find(({ name }) => name === 'Home')?.state;
  const library = tabs?.routes.find(({ name }) => name === 'Library');
  if ((library?.params as HomeRoutes['Library'])?.tagId !== mergedId) return;
  const action = CommonActions.setParams({ tagId: survivorId });
  navigation.dispatch({ ...action, source: library?.key, target: tabs?.key });
}
