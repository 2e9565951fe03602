highways:
  Port Wakefield Highway:
    ref: A1
    via: Gepps Cross > -34.78 138.59 > Two Wells > -34.45 138.36 > -34.27 138.23 > Port Wakefield
  Augusta Highway:
    ref: A1
    via: Port Wakefield > -33.93 138.17 > Snowtown > Redhill > Crystal Brook > -33.2 138.09 > -33.02 138.04 >
      -32.84 137.985 > Winninowie > Stirling North > Port Augusta

mainRoads:
  Main North Road: { ref: A20, via: on O'Connell Street > -34.895 138.6 > Gepps Cross > Elizabeth > Gawler }
  Horrocks Highway:
    ref: B82
    via:
      Gawler > Roseworthy > Tarlee > Giles Corner > Auburn > Clare > Yacka > Georgetown > Gladstone > Laura >
      Wirrabara > -32.93 138.24 > Melrose > -32.75 138.175 > Wilmington > -32.5 138.1 > Quorn
    roughness: 0.12
  Flinders Ranges Way:
    ref: B83
    via:
      Stirling North > -32.49 137.92 > -32.455 137.972 > -32.4 137.975 > Quorn > Willochra > Gordon > Kanyaka
      > Wilson > -31.965 138.392 > Cradock turn-off > Hawker > -31.862 138.446 > -31.8 138.482 > -31.728
      138.518 > -31.69 138.56 > -31.66 138.62 > -31.612 138.655 > -31.56 138.66 > Wilpena turn-off > -31.475
      138.7 > -31.43 138.725 > Oraparinna > Brachina turn-off > -31.25 138.7 > -31.185 138.69 > Blinman
  The Outback Highway:
    ref: B83
    via:
      Hawker > -31.876 138.403 > -31.84 138.385 > -31.809 138.368 > Hookina > -31.66 138.345 > -31.55 138.412
      > -31.42 138.42 > -31.31 138.418 > Parachilna > -30.95 138.36 > -30.8 138.365 > -30.68 138.39 > Leigh
      Creek > Copley > -30.42 138.37 > Lyndhurst > -30.07 138.3 > -29.85 138.2 > Marree
  RM Williams Way:
    ref: B80
    via: Clare > Spalding > Jamestown > -33.0 138.63 > -32.83 138.68 > Orroroo > -32.56 138.55 > Carrieton >
      -32.25 138.53 > Cradock > -31.99 138.46 > -31.94 138.425 > Cradock turn-off
  Wilmington–Ucolta Road:
    ref: B56
    via: Wilmington > -32.69 138.33 > -32.733 138.52 > Orroroo > -32.82 138.72 > Peterborough > Ucolta
  Horrocks Pass Road: { ref: B56, via: Winninowie > -32.645 138.0 > -32.64 138.04 > Wilmington }
  Goyder Highway:
    ref: B64
    via: Crystal Brook > -33.46 138.4 > Spalding > Burra > -33.9 139.4 > -34.02 139.7 > -34.1 140.2 > Barmera
  King William Road: on King William Street > -34.918 138.5992 > -34.911 138.598 > on O'Connell Street
  Port Road: on West Terrace > -34.918 138.581 > Woodville > Port Adelaide
  Anzac Highway: on West Terrace > -34.945 138.582 > Plympton > Glenelg
  North East Road: on East Terrace > -34.91 138.615 > Klemzig > Modbury > Tea Tree Gully > Gumeracha > Birdwood

sealedRoads:
  Wilpena Road: Wilpena turn-off > Wilpena > Wilpena Pound Campground
  Barossa Valley Way: Gawler > Lyndoch > Tanunda > Nuriootpa
  Thiele Highway: Gawler > Freeling > Kapunda > Eudunda
  Balaklava Road: Port Wakefield > Balaklava > Auburn
  Spencer Highway: on Augusta Highway > Port Pirie > -33.4 138.0 > Port Broughton > -33.8 137.84 > Kadina >
    Moonta > Maitland > Minlaton
  Wilkins Highway: Crystal Brook > Gladstone > Jamestown > Hallett
  Germein Gorge Road: Port Germein > -32.98 138.1 > -32.93 138.2 > Booleroo Centre > -32.83 138.52 > Orroroo
  Arden Vale Road: Quorn > -32.27 138.03 > -32.19 138.035
  Aerodrome Road: on Flinders Ranges Way > -31.857 138.456 > -31.856 138.466

cityRoads:
  South Road: -34.85 138.563 > -34.925 138.57 > -34.967 138.572
  Marion Road: -34.925 138.551 > -34.967 138.554 > -35.02 138.558
  Goodwood Road: on West Terrace > -34.942 138.589 > -34.966 138.59 > -35.005 138.592
  Unley Road: on Pulteney Street > -34.941 138.606 > -34.966 138.608 > -34.98 138.609
  Fullarton Road: -34.91 138.623 > -34.94 138.625 > -34.965 138.627
  Portrush Road: -34.848 138.617 > -34.885 138.62 > -34.895 138.64 > -34.939 138.642 > -34.964 138.644
  Grand Junction Road: -34.852 138.505 > -34.85 138.563 > -34.848 138.617 > -34.845 138.7
  Regency Road: -34.877 138.545 > -34.873 138.63
  Henley Beach Road: on West Terrace > -34.925 138.57 > -34.925 138.551 > -34.927 138.505
  The Parade: on East Terrace > -34.922 138.62 > -34.919 138.675
  Greenhill Road: on Anzac Highway > -34.942 138.589 > -34.941 138.606 > -34.94 138.625 > -34.939 138.642 > -34.938 138.67
  Cross Road: -34.967 138.554 > -34.967 138.572 > -34.966 138.59 > -34.966 138.608 > -34.965 138.627 > -34.964 138.644

gravelRoads:
  Brachina Gorge Road: Brachina turn-off > -31.332 138.655 > -31.336 138.625 > Bunyeroo junction > Aroona
    turn-off > -31.337 138.574 > -31.341 138.555 > -31.335 138.53 > -31.32 138.45 > on The Outback Highway
  Bunyeroo Road: on Flinders Ranges Way > -31.495 138.66 > -31.455 138.63 > -31.41 138.603 > -31.411 138.583 >
    -31.413 138.563 > -31.385 138.571 > -31.357 138.586 > Bunyeroo junction
  Moralana Scenic Drive: on Flinders Ranges Way > -31.68 138.548 > -31.645 138.52 > -31.605 138.48 > -31.56
    138.435 > on The Outback Highway
  Aroona Road: Aroona turn-off > -31.305 138.588 > Aroona Campground
  Parachilna Gorge Road: Blinman > -31.115 138.63 > -31.128 138.562 > -31.136 138.525 > -31.135 138.47 > Parachilna
  Glass Gorge Road: Blinman > -31.05 138.64 > -31.035 138.59 > -31.08 138.555 > -31.12 138.545 > on Parachilna Gorge Road
  Sacred Canyon Road: on Flinders Ranges Way > -31.55 138.675 > -31.59 138.72
  Wirrealpa Road: Blinman > -31.1 138.82 > Wirrealpa > -31.05 139.15 > Wirrealpa junction
  Martins Well Road: on Flinders Ranges Way > -31.66 138.66 > -31.63 138.8 > -31.57 138.95 > Martins Well >
    -31.3 139.05 > Wirrealpa
  Yunta–Arkaroola Road: Yunta > Waukaringa > Curnamona > -31.25 139.5 > Wirrealpa junction > Balcanoona >
    -30.4 139.38 > -30.335 139.372 > Arkaroola
  Gammon Ranges Road: Copley > -30.54 138.65 > -30.59 138.85 > Nepabunna > -30.558 139.17 > Balcanoona
  Mount Hopeless Road: Balcanoona > -30.4 139.52 > -29.95 139.72 > Mount Hopeless junction
  Beltana Road: on The Outback Highway > -30.86 138.385 > Beltana > -30.79 138.52 > Warraweena Campground
  Simmonston Road: on Arden Vale Road > -32.16 138.05 > Simmonston > -32.06 138.21 > Kanyaka
  Hammond Road: Wilmington > Hammond > -32.47 138.42 > Carrieton
  Cradock–Gordon Road: Cradock > -32.1 138.38 > Gordon
  Jarvis Hill Road: on Flinders Ranges Way > -31.8945 138.412 > -31.894 138.402 > -31.897 138.382 > Jarvis Hill Lookout
  Yappala Road: on The Outback Highway > -31.862 138.385 > Yappala
  Warcowie Road: on Flinders Ranges Way > -31.874 138.445 > -31.876 138.49 > -31.86 138.56 > -31.79 138.68 >
    -31.7 138.74 > on Martins Well Road
  Willow Waters Road: on RM Williams Way > -31.935 138.44 > -31.925 138.5 > -31.915 138.56 > Willow Waters Campground
  Wonoka Road: on Flinders Ranges Way > -31.828 138.456 > Wonoka
  Yourambulla Caves Road: on Flinders Ranges Way > -31.962 138.388 > Yourambulla Caves
  Mount Little Road: on The Outback Highway > -31.725 138.35 > Mount Little Station

tracks:
  Mayo Gorge Track: Wonoka > -31.785 138.437 > -31.765 138.415 > Mount Little Station
  Old Ghan Track: on Jarvis Hill Road > -31.91 138.396 > -31.935 138.394 > on Yourambulla Caves Road
  Wonoka Hill Track: on The Outback Highway > -31.848 138.405 > -31.838 138.428 > -31.82 138.44 > Wonoka
  Castle Rock Track: on Warcowie Road > -31.885 138.457 > -31.905 138.452 > -31.925 138.455 > on Willow Waters Road
  Wilson Track: Wilson > -31.995 138.4 > -31.975 138.435 > on RM Williams Way
  Black Gap Track: on Moralana Scenic Drive > -31.605 138.505 > Black Gap Lookout
  Skytrek:
    access: permit
    via: Willow Springs Station > -31.41 138.8 > -31.37 138.87 > -31.43 138.9 > -31.47 138.83 > on Stokes Hill
      Track
  Stokes Hill Track: on Flinders Ranges Way > Stokes Hill Lookout > Willow Springs Station
  Nuccaleena Track: on Glass Gorge Road > Moolooloo Station > -30.965 138.54 > Nuccaleena Mine
  Artimore Track: Moolooloo Station > -30.965 138.64 > -30.995 138.715 > -31.0 138.85 > -31.07 138.9 > on Wirrealpa Road
  Chambers Gorge Track: on Wirrealpa Road > -30.99 139.19 > Chambers Gorge Campground
  Grindells Hut Track: on Yunta–Arkaroola Road > -30.45 139.3 > -30.45 139.24 > Grindells Hut Campground
  Mount Arden Track:
    smoothness: horrible
    via: on Simmonston Road > Argadells > -32.14 138.01 > -32.15 137.99
  Ridgetop Track:
    access: private
    smoothness: horrible
    via: Arkaroola > -30.273 139.343 > -30.225 139.35 > -30.2 139.384
  Arkaba Station Track:
    access: private
    via: on Flinders Ranges Way > Arkaba > -31.68 138.51 > -31.64 138.495 > on Moralana Scenic Drive
  Yappala Range Track:
    lockedGate: -31.857 138.364
    via: Yappala > -31.865 138.35 > -31.89 138.342 > -31.92 138.34

walkingTracks:
  Heysen Trail: -32.3 137.985 > -32.17 137.975 > -32.06 138.096 > -32.013 138.257 > -31.93 138.325 > Jarvis
    Hill Lookout > -31.872 138.38 > -31.85 138.41 > Wonoka Hill > -31.79 138.412 > Mayo Hut > -31.73 138.47
    > -31.681 138.505 > Black Gap Lookout > -31.583 138.545 > Hills Homestead > Wilpena > -31.49 138.573 >
    Yanyanna Hut > -31.346 138.637 > Trezona Campground > Aroona Campground > -31.2 138.56 > Parachilna
    Gorge Campground
  St Mary Peak Hike: Wilpena Pound Campground > -31.508 138.575 > St Mary Peak > -31.531 138.552 > Hills Homestead
  Wangara Lookout Hike: Hills Homestead > Wangara Lookout
  Mount Ohlssen Bagge Hike: Wilpena > Mount Ohlssen Bagge
  Rawnsley Bluff Hike: Rawnsley Park Station > -31.63 138.61 > Rawnsley Bluff
  Castle Rock Walk: Police Hill Lookout > Camels Hump Lookout > Castle Rock Lookout
  Yourambulla Peak Walk: Yourambulla Caves > Yourambulla Peak

runways:
  Hawker Aerodrome: -31.85 138.4695 > -31.862 138.4672

railways:
  Pichi Richi Railway: -32.495 137.78 > -32.51 137.85 > -32.495 137.925 > -32.458 137.977 > -32.4 137.981 > -32.345 138.04
  Leigh Creek Line: -32.51 137.85 > -32.2 137.87 > -31.9 138.1 > -31.7 138.28 > -31.5 138.385 > -31.13 138.39
    > -30.8 138.35 > -30.56 138.415
