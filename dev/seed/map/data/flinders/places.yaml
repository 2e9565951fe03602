campsites:
  Wilpena Pound Campground:
    at: -31.526 138.604
    has: toilets shower drinking_water power_supply openfire caravans tents fee sanitary_dump_station
    lacks: dog
    description:
      A large campground among native pines and river red gums at the entrance to the Pound. The main
      walks start here, and there is a store with fuel.
  Brachina East Campground:
    at: -31.333 138.579
    has: toilets openfire tents fee
    lacks: shower drinking_water power_supply dog caravans
    description:
      Creekside sites under red gums at the eastern end of Brachina Gorge. Look for rock-wallabies on
      the scree at dusk.
  Aroona Campground:
    at: -31.279 138.581
    has: toilets openfire tents caravans fee
    lacks: shower dog
    description: 'Below the Heysen Range, beside the ruins of Aroona homestead.'
  Koolamon Campground: { at: -31.292 138.587, has: toilets tents fee, lacks: dog }
  Trezona Campground:
    at: -31.331 138.626
    has: toilets openfire tents caravans fee
    lacks: dog shower
    description: Open grassy sites along Brachina Creek with views west to the ranges.
  Teamsters Campground: { at: -31.338 138.549, has: toilets tents fee, lacks: dog caravans }
  Cambrian Campground: { at: -31.357 138.582, has: toilets tents fee, lacks: dog caravans }
  Acraman Campground:
    at: -31.409 138.561
    has: toilets tents fee
    lacks: dog caravans
    description: A few quiet sites near the mouth of Bunyeroo Gorge.
  Dingley Dell Campground: { at: -31.355 138.706, has: toilets caravans tents fee, lacks: dog }
  Youngoona Campground: -31.33 138.656
  Willow Springs Station:
    at: -31.449 138.759
    has: toilets shower openfire caravans tents fee
    description: A working sheep station and the start of the Skytrek drive.
  Merna Mora Station: { at: -31.546 138.391, has: toilets shower power_supply dog fee }
  Mount Little Station:
    at: -31.734 138.399
    has: toilets shower openfire dog caravans tents fee
    description: 'Station camping under the Elder Range, close to Mayo Gorge.'
  Willow Waters Campground: { at: -31.901 138.611, has: openfire tents dog fee, lacks: power_supply }
  Hawker Overflow Campground: { at: -31.877 138.399, has: caravans dog, lacks: shower power_supply }
  Wonoka Creek Campground:
    at: -31.797 138.438
    has: openfire tents dog
    lacks: toilets drinking_water
    description: Bush sites among the red gums on a bend of Wonoka Creek.
  Nooltana Creek Campground: { at: -31.812 138.374, has: caravans dog, lacks: toilets fee }
  Wilson Ruins Campground: { at: -31.987 138.412, has: tents openfire, lacks: toilets fee }
  Hookina Creek Campground: -31.762 138.336
  Cradock Hotel Campground: { at: near Cradock, has: toilets shower dog caravans }
  Kanyaka Creek Campground: -32.098 138.296
  Parachilna Gorge Campground:
    at: -31.134 138.531
    has: openfire tents dog
    lacks: toilets fee drinking_water
    description: Free bush camping along the creek. Keep out of the creek bed when rain is about.
  Parachilna Campground: near Parachilna
  Alpana Station: { at: -31.14 138.683, has: toilets shower power_supply fee }
  Blinman Hotel Campground: near Blinman
  Moolooloo Station: -30.99 138.578
  Chambers Gorge Campground: { at: -30.955 139.216, lacks: toilets drinking_water fee }
  Beltana Station: -30.818 138.401
  Warraweena Campground: -30.768 138.637
  Iga Warta Campground: -30.596 138.935
  Italowie Gap Campground: -30.555 139.171
  Weetootla Campground: -30.497 139.259
  Grindells Hut Campground: -30.475 139.213
  Arkaroola Campground: { at: near Arkaroola, has: toilets shower power_supply fee }
  Farina Campground:
    at: -30.062 138.273
    has: toilets shower openfire dog fee
    description: Grassy sites beside the ruins of a railway town.
  Warren Gorge Campground:
    at: -32.183 138.007
    has: toilets openfire dog caravans tents fee
    lacks: drinking_water
  Argadells: { at: -32.139 138.04, has: toilets shower fee }
  Woolshed Flat Campground: -32.463 137.968
  Hancocks Lookout Campground: -32.705 138.029
  Stony Creek Bush Camp: -32.648 138.135
  Mambray Creek Campground:
    at: -32.84 138.037
    has: toilets shower drinking_water caravans tents fee
    lacks: dog power_supply
  Baroota Ruins Campground: -32.842 138.016
  Melrose Showground: { at: -32.809 138.196, has: toilets shower power_supply dog fee }
  Kookaburra Creek Retreat: -32.758 138.158
  Bendleby Ranges: -32.354 138.793
  Black Rock Campground: -32.862 138.738
  Booleroo Centre RV Park: near Booleroo Centre
  Bowman Park: -33.325 138.235
  Burra Creek Gorge: -33.832 139.04

caravanParks:
  Hawker Caravan Park:
    at: -31.8848 138.413
    has: toilets shower drinking_water power_supply dog caravans tents fee
  Flinders Ranges Caravan Park: { at: -31.8832 138.4305, has: toilets shower drinking_water power_supply fee }
  Rawnsley Park Station:
    at: -31.641 138.576
    has: toilets shower drinking_water power_supply caravans tents fee
    description: Powered sites and bush camping below the southern wall of Wilpena Pound.
  Angorichina Village: -31.126 138.562
  Quorn Caravan Park: -32.342 138.04
  Copley Caravan Park: near Copley
  Horseshoe View Caravan Park: near Carrieton
  Spear Creek Caravan Park: -32.57 137.989
  Beautiful Valley Caravan Park: -32.662 138.109

fuel:
  Hawker Motors:
    at: -31.8872 138.4228
    has: 'fuel:diesel toilets'
    description: 'Fuel, tyres and visitor information in the middle of town.'
  Wilpena Pound Store: { at: -31.5275 138.608, has: 'fuel:diesel' }
  Rawnsley Park Store: -31.645 138.581
  Angorichina Store: -31.1275 138.56
  Copley Roadhouse: near Copley
  Lyndhurst Roadhouse: near Lyndhurst
  Arkaroola Village Store: near Arkaroola

lookouts:
  Jarvis Hill Lookout:
    at: -31.905 138.367
    description: A short rocky walk to a view over Hawker and north to Wilpena Pound.
  Castle Rock Lookout: -31.891 138.444
  Camels Hump Lookout: -31.902 138.436
  Police Hill Lookout: -31.8945 138.4275
  Wonoka Hill Lookout: -31.836 138.419
  Arkaba Hill Lookout: -31.726 138.521
  Elder Range Lookout: -31.715 138.541
  Rawnsley Lookout: -31.613 138.652
  Pugilist Hill Lookout:
    at: -31.664 138.678
    description: A bare hilltop facing the Chace Range and Rawnsley Bluff. Best at sunset.
  Black Gap Lookout: -31.593 138.522
  Hucks Lookout: -31.472 138.696
  Stokes Hill Lookout: { at: -31.459 138.736, description: A steep climb to a full circle of ranges. }
  Razorback Lookout:
    at: -31.4115 138.583
    description: The classic view down Bunyeroo Valley to the peaks of the Pound.
  Bunyeroo Valley Lookout: -31.406 138.589
  Cazneaux Tree: -31.518 138.638
  Great Wall of China: -31.186 138.685
  Nuccaleena Mine: -30.955 138.507
  Hancocks Lookout: -32.707 138.026
  Tank Hill Lookout: -32.741 138.603
  Matthew Flinders Red Cliff Lookout: -32.455 137.755
  Brooks Lookout: -33.81 138.53
  Mount Lofty Summit: -34.974 138.709

# Lookouts that no road reaches.
walkInLookouts:
  Wangara Lookout:
    at: -31.543 138.587
    description: Two platforms above Hills Homestead that look across the floor of the Pound.

waterPoints:
  Hawker Water Point: -31.8905 138.4165
  Quorn Water Point: near Quorn
  Wilpena Water Point: -31.5285 138.606
  Blinman Rainwater Tank: near Blinman
  Leigh Creek Water Point: near Leigh Creek
  Melrose Water Point: near Melrose
  Marree Water Point: near Marree
  Birdsville Water Point: near Birdsville

dumpPoints:
  Hawker Dump Point: -31.8815 138.4095
  Quorn Dump Point: near Quorn
  Leigh Creek Dump Point: near Leigh Creek
  Orroroo Dump Point: near Orroroo
  Peterborough Dump Point: -32.975 138.833
  Port Augusta Dump Point: -32.5 137.785
  Clare Dump Point: near Clare
  Coober Pedy Dump Point: near Coober Pedy
  Birdsville Dump Point: near Birdsville

hospitals:
  Hawker Memorial Hospital: -31.8918 138.4215
  Quorn Hospital: near Quorn
  Port Augusta Hospital: -32.509 137.776
  Leigh Creek Health Service: near Leigh Creek
  Clare Hospital: near Clare
  Royal Adelaide Hospital: -34.9205 138.587
  Coober Pedy Hospital: near Coober Pedy
  Alice Springs Hospital: near Alice Springs
  Birdsville Health Centre: near Birdsville

picnicSites:
  Yourambulla Caves: -31.956 138.381
  Kanyaka Homestead Ruins: -32.073 138.299
  Hills Homestead: -31.546 138.585
  Sacred Canyon: -31.59 138.721

huts:
  Mayo Hut: -31.755 138.408
  Yanyanna Hut: -31.403 138.596
pubs:
  Blinman Hotel: near Blinman
  Cradock Hotel: near Cradock
groceries:
  Blinman General Store: near Blinman
  Quorn General Store: near Quorn
repairs:
  Leigh Creek Motors: near Leigh Creek
toilets:
  Hookina Creek Toilets: -31.7623 138.3362
