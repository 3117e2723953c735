import type { DoorChoice } from '@doors/domain';
import { startProject } from '@/stores/project';
import { useRefusalToast } from './use-refusal-toast';
import { useStack } from './use-routing';

/** The ways from a door to the door systems and to a request. The door, its opening and its room come along. */
export function useProjectLinks() {
  const stack = useStack();
  const wentThrough = useRefusalToast();
  const carry = (choice: DoorChoice, go: () => void) => void startProject(choice).then(wentThrough).then(go);
  return {
    openSystems: (choice: DoorChoice) =>
      carry(choice, () => stack.navigate(choice.opening?.widthMm ? 'SystemCompare' : 'Systems')),
    askForProject: (choice: DoorChoice) => carry(choice, () => stack.navigate('Feedback', { topic: 'custom_project' })),
  };
}
