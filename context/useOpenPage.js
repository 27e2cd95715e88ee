import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

/**
 * Returns `openPage(name, params, tabName)`, which closes every form and opens a page in the tab
 * `tabName`, by default the current one. From one page to another, use `navigation.push`.
 */
export function useOpenPage() {
  const container = useContext(NavigationContainerRefContext);
  return useCallback(
    (name, params, tabName) => {
      const tabsState = container.getRootState().routes[0].state;
      const screen = tabName ?? tabsState.routes[tabsState.index].name;
      const page = { screen: name, params, initial: false };
      container.dispatch(StackActions.popTo('Tabs', { screen, params: page }));
    },
    [container],
  );
}
