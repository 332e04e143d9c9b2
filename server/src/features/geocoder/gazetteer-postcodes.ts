import { postcodeValidator, postcodeValidatorExistsForCountry } from 'postcode-validator';
import { plainDigits } from '@merchant-delivery/domain/text';

/** What may be a postcode: each word with a digit, alone and with the next one, as in "NW1 6XE" and "1012 AB". */
export function postcodesIn(address: string): string[] {
  const lines = plainDigits(address)
    .toUpperCase()
    .replace(/\b[A-Z]{1,2}-(?=\d{4})/g, '')
    .split(/[,;\n]/);
  return lines.flatMap((line, lineIndex) => {
    const words = line.match(/[\p{L}\d-]+/gu) ?? [];
    // A number that opens the address is usually a house's.
    const isHouseNumber = (index: number): boolean => lineIndex === 0 && index === 0 && lines.length > 1;
    return words
      .flatMap((word, index) => (/\d/.test(word) && !isHouseNumber(index) ? [word, words.slice(index, index + 2).join(' ')] : []))
      .filter(code => code.length >= 4);
  });
}

/** Four digits are as often a house number, so they count only right beside the town's name. */
export function fitsPostcodeOf(country: string, postcodes: string[], isBesideTown: boolean): boolean {
  if (!postcodeValidatorExistsForCountry(country)) return false;
  return postcodes.some(code => (isBesideTown || !/^\d{4}$/.test(code)) && postcodeValidator(code, country));
}
