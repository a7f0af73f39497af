/** Makers' names, for finding the brand inside a description. An admin can name more. */
export const TIRE_BRANDS = `
  Accelera, Achilles, Advanta, Aeolus, American Roadstar, Americus, Amtel, Annaite, Antares, Aoteli,
  Aplus, Apollo, Aptany, Ardent, Arivo, Arizonian, Armstrong, Arroyo, Atlander, Atlas, Atturo,
  Austone, Autogreen, Avon, Barum, BF Goodrich, BFG, BFGoodrich, Big O, BKT, Blackhawk, Blacklion,
  Boto, Bridgestone, Cachland, Carlisle, Carlstar, Castle Rock, Ceat, Celimo, Centara, Centennial,
  Chaoyang, Comforser, Compasal, Continental, Cooper, Cordiant, Cordovan, Cosmo, Crossmax,
  Crosswind, Davanti, Dayton, Debica, Deestone, Delinte, Dextero, Dick Cepek, Doral, Double Coin,
  Doublestar, Douglas, Dunlop, Duraturn, Durun, Eldorado, Evergreen, Evoluxx, Falken, Farroad,
  Federal, Firemax, Firestone, Forceland, Forceum, Fortune, Forward, Freedom Hauler, Fronway, Fulda,
  Fullrun, Fullway, Fuzion, General, Gislaved, Giti, Gladiator, Goodride, Goodtrip, Goodyear,
  Green Max, Greenball, Greentrac, Grenlander, Gripmax, Groundspeed, GT Radial, Habilead, Haida,
  Hankook, Headway, Hercules, Hifly, Hoosier, Ilink, Interco, Ironhead, Ironman, Jinyu, JK Tyre,
  Joyroad, Kanati, Kapsen, Kelly, Kenda, Kinforest, Kleber, Kormoran, Kumho, Lancaster, Landgolden,
  Landsail, Landspider, Lanvigator, Lassa, Laufenn, Leao, Lexani, Ling Long, Linglong, Lionhart,
  Marshal, Mastercraft, Mastertrack, Matador, Maxtrek, Maxxis, Mazama, Mazzini, Michelin,
  Mickey Thompson, Mileking, Milestar, Minerva, Momo, Montreal, Multi-Mile, Nankang, Nexen, Nitto,
  Nokian, Nortec, Ohtsu, Otani, Ovation, Petlas, Pirelli, Power King, Powertrac, Primewell,
  Prinx, Pro Comp, Radar, RBP, Riken, Roadcruza, Roadmaster, Roadone, Roadstone, RoadX, Rosava,
  Rotalla, Rovelo, Royal Black, Rydanz, Saffiro, Sailun, Satoya, Sava, Semperit, Sentury, Starfire,
  Sumitomo, Sunfull, Sunny, Sunwide, Supermax, Suretrac, Taskmaster, TBB, Three A, Thunderer, Tigar,
  Tourador, Toyo, Tracmax, Trailer King, Transeagle, Travelstar, Triangle, Tunga, Uniroyal,
  Vee Rubber, Velozza, Venom Power, Vercelli, Versatyre, Viatti, Vitour, Vogue, Voltyre, Vredestein,
  Wanli, Waterfall, Westlake, Windforce, Winrun, Yokohama, Zeetex, Zenna, Zeta, Белшина, Кама
`
  .trim()
  .split(/,\s+/);
