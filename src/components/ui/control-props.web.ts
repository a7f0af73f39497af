import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const SPACE_ACTIVATED_ROLES: Role[] = ['checkbox', 'radio', 'switch', 'tab'];

/** react-native-web handles the space bar only on buttons. */
export function getKeyboardProps(role: Role, onActivate: () => unknown): object {
  if (!SPACE_ACTIVATED_ROLES.includes(role)) return {};
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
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
