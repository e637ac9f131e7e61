import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useOverlays } from '../contexts/RuntimeContext';
import type { Choice } from '../store/Overlays';

const MAX_SHORT_LIST_LENGTH = 7;

/** Resolves to the chosen value, or to undefined when the sheet is dismissed. */
type AskChoice = <Value>(title: string, choices: Choice<Value>[]) => Promise<Value | undefined>;

export interface MenuAction extends Omit<Choice<unknown>, 'value'> {
  onPress: () => void;
}

export function useChoiceSheet(): AskChoice {
  const navigation = useNavigation();
  const { store } = useOverlays();
  return (title, choices) =>
    new Promise(resolvePromise => {
      const resolve = (choiceIndex: number | null): void => {
        store.setState({ sheet: null });
        resolvePromise(choiceIndex === null ? undefined : choices[choiceIndex]?.value);
      };
      store.setState({ sheet: { title, choices, resolve } });
      Keyboard.dismiss();
      navigation.navigate('ChoiceSheet', { isLongList: choices.length > MAX_SHORT_LIST_LENGTH });
    });
}

/** Returns a function that shows actions in a sheet and runs the chosen one. */
export function useActionMenu(): (title: string, actions: MenuAction[]) => Promise<void> {
  const askChoice = useChoiceSheet();
  return async (title, actions) => {
    const action = await askChoice(
      title,
      actions.map(item => ({ ...item, value: item })),
    );
    action?.onPress();
  };
}
