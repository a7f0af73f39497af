import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const SPACE_ACTIVATED_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];
const GROUP_SELECTORS: Partial<Record<Role, string>> = {
  radio: '[role=radiogroup]',
  tab: '[role=tablist]',
};

function getArrowStep(key: string): number | undefined {
  const rightStep = document.dir === 'rtl' ? -1 : 1;
  return { ArrowDown: 1, ArrowUp: -1, ArrowRight: rightStep, ArrowLeft: -rightStep }[key];
}

/** Moves the focus without selecting, because choosing an option can close its sheet. */
function moveFocusInGroup(event: KeyboardEvent<HTMLElement>, role: Role): void {
  const step = getArrowStep(event.key);
  const groupSelector = GROUP_SELECTORS[role];
  const group = groupSelector && event.currentTarget.closest(groupSelector);
  // With Alt or Meta, an arrow is the browser's Back or Forward.
  if (!step || !group || event.altKey || event.metaKey) return;
  event.preventDefault();
  const items = [...group.querySelectorAll<HTMLElement>(`[role=${role}]`)];
  items.at((items.indexOf(event.currentTarget) + step) % items.length)?.focus();
}

/** react-native-web handles the space bar only on buttons, and the arrow keys nowhere. */
export function getKeyboardProps(role: Role, onActivate: () => unknown): object {
  if (!SPACE_ACTIVATED_ROLES.includes(role)) return {};
  return {
    onKeyDown: (event: KeyboardEvent<HTMLElement>) => {
      if (event.key !== ' ') return moveFocusInGroup(event, role);
      event.preventDefault();
      if (!event.repeat) onActivate();
    },
  };
}

/** ARIA does not allow `aria-selected` on a button. */
export function getCurrentItemProps(isCurrent: boolean): object {
  return { 'aria-current': isCurrent };
}

export function getFieldErrorProps(error: string | undefined): object {
  return { 'aria-invalid': Boolean(error) };
}
