import type { Result } from '@hqms/domain/audits';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { onShortcut } from '../../../device/shortcuts';
import type { RoundController } from './controller';

type Commands = Partial<Record<string, () => void>>;

/** Moves on before the write lands, so that a quick second key is about the next item. */
function answerHere(controller: RoundController, result: Result): void {
  const item = controller.item(controller.view.state.at);
  // No key answers an item before the user has seen which one it is about.
  if (!item || !controller.view.state.isMarked) return item ? controller.reveal(item.id) : controller.move(1);
  const staysPut = result === 'nonCompliant' || item.result === 'nonCompliant';
  controller.answer(item, result).catch(controller.report);
  if (!staysPut) controller.move(1);
}

function typeNote({ view }: RoundController): void {
  const { at } = view.state;
  if (at === null) return;
  view.setOpened(at, true);
  view.set({ typingIn: at, isMarked: false, target: { key: at } });
}

function commandsOf(controller: RoundController, isLive: boolean): Commands {
  const reading: Commands = {
    arrowdown: () => controller.move(1),
    arrowup: () => controller.move(-1),
    escape: () => controller.reveal(controller.view.state.at ?? undefined),
  };
  if (!isLive) return reading;
  const undo = (): void => void controller.undo().catch(controller.report);
  return {
    ...reading,
    1: () => answerHere(controller, 'compliant'),
    2: () => answerHere(controller, 'nonCompliant'),
    3: () => answerHere(controller, 'na'),
    n: () => typeNote(controller),
    p: () => controller.nextPending(),
    u: undo,
    'mod+z': undo,
    f: () => controller.view.set({ dialog: { kind: 'addFinding' } }),
    'mod+enter': () => controller.askToComplete(),
  };
}

export function useRoundKeys(controller: RoundController, isLive: boolean): void {
  useFocusEffect(
    useCallback(() => {
      const commands = commandsOf(controller, isLive);
      return onShortcut((key) => {
        const command = commands[key];
        if (command || key === 'tab') controller.view.set({ usesKeys: true });
        command?.();
        return command !== undefined;
      });
    }, [controller, isLive]),
  );
}
