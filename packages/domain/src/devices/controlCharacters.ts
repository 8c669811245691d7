export const STX = '\x02';
export const ETX = '\x03';
