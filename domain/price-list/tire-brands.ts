/** Makers' names, for finding the brand inside a description. Other brands are still accepted. */
export const TIRE_BRANDS = `
  Accelera, Achilles, American Roadstar, Americus, Antares, Aplus, Arizonian, Arroyo, Atlas, Atturo,
  Avon, Barum, BF Goodrich, BFG, BFGoodrich, Big O, Blackhawk, Bridgestone, Carlisle, Continental,
  Cooper, Cordiant, Cosmo, Crosswind, Delinte, Dextero, Dick Cepek, Double Coin, Douglas, Dunlop,
  Falken, Federal, Firestone, Forceum, Forward, Fullway, Fuzion, General, Gislaved, Giti, Gladiator,
  Goodride, Goodyear, Green Max, GT Radial, Hankook, Hercules, Hoosier, Ironman, JK Tyre, Kelly,
  Kenda, Kumho, Landsail, Laufenn, Leao, Lexani, Linglong, Lionhart, Mastercraft, Matador, Maxxis,
  Michelin, Mickey Thompson, Milestar, Multi-Mile, Nankang, Nexen, Nitto, Nokian, Ohtsu, Otani,
  Pirelli, Power King, Primewell, Prinx, Pro Comp, Radar, Riken, Roadmaster, Royal Black, Sailun,
  Sentury, Starfire, Sumitomo, Three A, Thunderer, Tigar, Toyo, Trailer King, Travelstar, Triangle,
  Uniroyal, Venom Power, Vercelli, Viatti, Vogue, Vredestein, Westlake, Yokohama, Zeetex, Белшина,
  Кама
`
  .trim()
  .split(/,\s+/);
