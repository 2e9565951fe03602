campsites:
  # South Australia
  Coward Springs Campground:
    at: -29.401 136.812
    has: toilets shower fee openfire caravans tents
    description: Shady sites at an old railway siding with a small warm spa fed by the bore.
  Dalhousie Springs Campground:
    at: -26.423 135.503
    has: toilets shower fee tents
    lacks: dog drinking_water
    description: A warm artesian pool at the western edge of the Simpson Desert.
  Clayton Wetlands Campground: { at: -29.275 138.375, has: toilets shower fee }
  Cooper Creek Campground: { at: -28.6 138.71, has: toilets, lacks: fee drinking_water }
  Mungerannie Campground: { at: near Mungerannie Hotel, has: toilets shower fee dog }
  Halligan Bay Campground: { at: -28.84 136.88, has: toilets fee, lacks: drinking_water openfire dog }
  William Creek Campground: near William Creek
  Algebuckina Waterhole: near Algebuckina
  Muloorina Waterhole: -29.238 137.905
  Arckaringa Homestead: -27.935 134.74
  Eringa Waterhole: -26.288 134.729
  Purni Bore: -26.284 136.098
  Montecollina Bore: -29.4 139.985
  Cullyamurra Waterhole: -27.705 140.84
  Innamincka Town Common: near Innamincka
  Coongie Lake Campground: -27.18 140.15
  Googs Lake Campground: -31.57 133.95
  Lake Hart Rest Area: -31.22 136.4
  Koonalda Homestead: -31.456 129.858
  Rocky River Campground: -35.95 136.735
  Pondalowie Bay Campground: -35.235 136.85
  # Northern Territory
  Ayers Rock Campground: near Yulara
  Karlu Karlu Campground: { at: -20.568 134.265, has: toilets fee caravans, lacks: drinking_water dog }
  Rainbow Valley Campground: -24.332 133.632
  Chambers Pillar Campground: -24.875 133.825
  Palm Valley Campground: -24.058 132.747
  Boggy Hole Campground: -24.135 132.865
  Ellery Creek Big Hole: -23.78 133.073
  Ormiston Gorge Campground: -23.633 132.727
  Redbank Gorge Campground: -23.59 132.515
  Trephina Gorge Campground: -23.523 134.397
  Henbury Meteorites Campground: -24.57 133.148
  Butterfly Falls Campground: -15.627 135.46
  Leliyn Campground: -14.18 132.187
  Wangi Falls Campground: -13.163 130.682
  Florence Falls Campground: -13.097 130.785
  Gunlom Campground: -13.433 132.415
  Mardukal Campground: -12.93 132.538
  # Western Australia
  Windjana Gorge Campground: { at: -17.412 124.942, has: toilets shower fee, lacks: dog }
  Silent Grove Campground: -17.067 125.248
  Manning Gorge Campground: -16.657 125.927
  El Questro Station: -16.009 127.98
  Munurru Campground: -14.885 126.2
  Mitchell Falls Campground: -14.82 125.718
  Kurrajong Campground: -17.39 128.333
  Wolfe Creek Crater Campground: -19.175 127.788
  Mary Pool Rest Area: -18.727 126.872
  Durba Springs: -23.755 122.517
  Georgia Bore: -23.059 123.018
  Pierre Spring (Well 6): -25.241 121.1
  Windich Springs: -25.557 120.826
  Dales Campground: -22.472 118.552
  Gladstone Bay Campground: -25.955 114.25
  Niagara Dam: -29.404 121.428
  Karalee Rocks: -31.25 119.84
  Lucky Bay Campground: -33.985 122.22
  # Queensland
  Eliot Falls Campground: -11.387 142.412
  Gunshot Creek Campground: -11.72 142.475
  Moreton Telegraph Station: -12.454 142.639
  Punsand Bay: -10.73 142.465
  Adels Grove: -18.69 138.53
  Leichhardt Falls: -18.22 139.878
  Porcupine Gorge Campground: -20.346 144.46
  Burke and Wills Dig Tree: -27.623 141.075
  Birdsville Billabong: -25.905 139.37
  Inskip Point Campground: -25.815 153.06
  Central Station Campground: -25.478 153.058
  Waddy Point Campground: -24.97 153.335
  # New South Wales, Victoria and Tasmania
  Fort Grey Campground: -29.088 141.21
  Dead Horse Gully Campground: -29.415 142.0
  Mungo Main Camp: -33.735 143.01
  Coach and Horses Campground: -31.457 143.827
  Camp Blackman: -31.277 149.0
  Three Mile Dam Campground: -35.888 148.45
  Sheepyard Flat: -37.195 146.347
  Wonnangatta Station Campground: -37.21 146.83
  Talbotville: -37.335 147.067
  Johanna Beach Campground: -38.757 143.378
  Lake St Clair Campground: -42.115 146.18

caravanParks:
  Birdsville Caravan Park: { at: near Birdsville, has: toilets shower drinking_water power_supply fee dog }
  Gemtree Caravan Park: -22.968 134.242
  Daly Waters Pub: near Daly Waters
  Lake Argyle Caravan Park: -16.112 128.74
  Eighty Mile Beach Caravan Park: -19.76 120.675
  Fraser Range Station: -32.03 122.795
  Wave Rock Caravan Park: -32.442 118.897

lookouts:
  Big Red:
    at: -25.88 139.05
    description: The first and tallest dune of the Simpson Desert when leaving Birdsville.
  Lake Eyre South Lookout: -29.48 137.2
  Kanku-Breakaways Lookout: -28.845 134.705
  Painted Desert Lookout: -27.89 134.83
  Island Lagoon Lookout: -31.39 136.92
  Head of Bight: -31.46 131.11
  Bunda Cliffs Lookout: -31.57 130.14
  Uluṟu Sunset Viewing Area: -25.337 131.005
  Kata Tjuṯa Dune Viewing Area: -25.351 130.79
  Mount Conner Lookout: -25.31 131.95
  Ginty's Lookout: -24.06 131.41
  Tylers Pass Lookout: -23.67 132.355
  Anzac Hill: -23.695 133.882
  Nawurlandja Lookout: -12.86 132.793
  Cockburn Range Lookout: -15.72 127.83
  Five Rivers Lookout: -15.452 128.12
  Kungkalanayi Lookout: -17.4 128.32
  Oxer Lookout: -22.361 118.288
  Charles Knife Lookout: -22.11 114.01
  Kalbarri Skywalk: -27.555 114.435
  Super Pit Lookout: -30.785 121.5
  Deon's Lookout: -25.715 140.89
  Cawnpore Lookout: -22.6 141.16
  Walls of China Lookout: -33.73 143.12
  Mundi Mundi Lookout: -31.85 141.2
  Echo Point: -33.732 150.312
  Boroka Lookout: -37.123 142.503
  Danny's Lookout: -36.99 147.11
  Iron Blow Lookout: -42.065 145.595
