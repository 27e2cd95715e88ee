/**
 * Mean sea level above lowest astronomical tide, in metres, by station id. Each is the mean of
 * Maritime Safety Queensland's 2026 predictions for the gauge (CC BY 4.0). The tide database's own
 * datums are estimates, up to 80 cm away from these.
 */
export const PUBLISHED_MEAN_SEA_LEVELS_M = {
  'ticon/booby_island-58230-aus-bom': 2.516,
  'ticon/bowen-59320-aus-bom': 1.834,
  'ticon/brisbane_bar-59980-aus-bom': 1.347,
  'ticon/bundaberg_burnett_heads-59820-aus-bom': 1.803,
  'ticon/cairns-59060-aus-bom': 1.761,
  'ticon/cape_ferguson-59260-aus-bom': 1.877,
  'ticon/clump_point-59168-aus-bom': 1.821,
  'ticon/cooktown-58940-aus-bom': 1.626,
  'ticon/gladstone-59750-aus-bom': 2.416,
  'ticon/gold_coast_southport-60051-aus-bom': 0.9,
  'ticon/goods_island-58200-aus-bom': 2.213,
  'ticon/hay_point-59511-aus-bom': 3.449,
  'ticon/karumba-63580-aus-bom': 2.187,
  'ticon/lucinda_offshore-59200-aus-bom': 1.968,
  'ticon/mackay_outer_harbour-59510-aus-bom': 3.09,
  'ticon/mooloolaba-59950-aus-bom': 1.022,
  'ticon/mourilyan_harbour-59140-aus-bom': 1.82,
  'ticon/port_alma-59690-aus-bom': 2.976,
  'ticon/port_douglas-59040-aus-bom': 1.663,
  'ticon/rosslyn_bay-59670-aus-bom': 2.504,
  'ticon/shute_harbour-59410-aus-bom': 1.989,
  'ticon/thursday_island-58170-aus-bom': 1.934,
  'ticon/townsville-334-aus-uhslc_fd': 2.023,
  'ticon/urangan-59850-aus-bom': 2.158,
  'ticon/weipa_humbug_point-63620-aus-bom': 1.912,
};
