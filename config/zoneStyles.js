/** The colour of each kind of zone follows the agencies' maps. Each shows on light and dark water. */
export const ZONE_STYLES = {
  'no-entry': { color: '#E0479E', icon: 'close-circle' },
  'no-take': { color: '#23994D', icon: 'leaf' },
  research: { color: '#EA7317', icon: 'flask' },
  'trolling-only': { color: '#848B1F', icon: 'boat' },
  'limited-fishing': { color: '#FFC400', icon: 'fish', iconColor: '#B38900' },
  other: { color: '#8662D6', icon: 'alert-circle' },
};
