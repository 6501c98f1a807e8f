import type { UnitSystem } from './amount.ts';

const MIN_OVEN_FAHRENHEIT = 250;
const MIN_OVEN_CELSIUS = 120;
const CELSIUS_DIAL_INTERVAL = 10;
const FAHRENHEIT_DIAL_INTERVAL = 25;

function convertToCelsius(fahrenheit: number): number {
  const celsius = ((fahrenheit - 32) * 5) / 9;
  if (fahrenheit < MIN_OVEN_FAHRENHEIT) return Math.ceil(celsius);
  return Math.round(celsius / CELSIUS_DIAL_INTERVAL) * CELSIUS_DIAL_INTERVAL;
}

function convertToFahrenheit(celsius: number): number {
  const fahrenheit = (celsius * 9) / 5 + 32;
  if (celsius < MIN_OVEN_CELSIUS) return Math.ceil(fahrenheit);
  return Math.round(fahrenheit / FAHRENHEIT_DIAL_INTERVAL) * FAHRENHEIT_DIAL_INTERVAL;
}

/**
 * Converts a temperature, or the two `bounds` of a range, from the other system to `unitSystem`.
 * Oven temperatures go to the nearest dial mark. Lower ones may state doneness, so they round up.
 */
export function formatConvertedTemperature(bounds: number[], unitSystem: UnitSystem): string {
  return unitSystem === 'metric'
    ? `${bounds.map(convertToCelsius).join('–')}°C`
    : `${bounds.map(convertToFahrenheit).join('–')}°F`;
}
