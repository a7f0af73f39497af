export { default as shared } from '@/domain/locales/ar/shared.json';
export { default as account } from './account.json';
export { default as notices } from './notices.json';
export { default as payments } from './payments.json';
