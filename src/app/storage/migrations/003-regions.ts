export const regions = '';
