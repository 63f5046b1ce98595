const PLATE_PATTERN = /^([A-ZА-Я])(\d{3})([A-ZА-Я]{2})(\d{2,3})(?:RUS)?$/;

/**
 * Splits a Russian plate such as `К 482 МТ 116`, in any case and spacing, into its parts.
 * @param {string} plate
 * @returns {{ prefix: string, number: string, suffix: string, region: string } | null} Null for
 *   any other format.
 */
export function parseVehiclePlate(plate) {
  const match = PLATE_PATTERN.exec(plate.toUpperCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, prefix, number, suffix, region] = match;
  return { prefix, number, suffix, region };
}
