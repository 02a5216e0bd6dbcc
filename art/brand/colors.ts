export const TEAL = '#00594f';
export const GOLD = '#f2c75c';
export const DEEP_GOLD = '#d9a233';
export const IVORY = '#fff8e6';
