import type { Role } from 'react-native';

/** Phones activate every focused control from a keyboard by themselves. */
export function getKeyboardProps(_role: Role, _onActivate: () => unknown): object {
  return {};
}

/** Marks the button whose detail is open beside its list. */
export function getCurrentItemProps(isCurrent: boolean): object {
  return { 'aria-selected': isCurrent };
}

export function getFieldErrorProps(error: string | undefined): object {
  return { accessibilityHint: error };
}
