export const backup = '';
