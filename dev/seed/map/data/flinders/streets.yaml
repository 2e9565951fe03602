# Rectangular street grids. `columns` run along `bearingDeg` and are listed from left to right;
# `rows` cross them and are listed from the far end of that bearing to the near end.
streetGrids:
  Adelaide:
    at: -34.9286 138.5999
    postcode: 5000
    bearingDeg: -3
    blockM: [360, 160]
    isCity: true
    columns:
      [
        West Terrace,
        Gray Street,
        Morphett Street,
        King William Street,
        Pulteney Street,
        Hutt Street,
        East Terrace,
      ]
    rows:
      [
        North Terrace,
        Hindley Street,
        Currie Street,
        Waymouth Street,
        Franklin Street,
        Grote Street,
        Gouger Street,
        Wright Street,
        Sturt Street,
        Gilbert Street,
        South Terrace,
      ]
  North Adelaide:
    at: -34.906 138.595
    postcode: 5006
    bearingDeg: -12
    blockM: [330, 170]
    isCity: true
    columns: [Hill Street, Jeffcott Street, O'Connell Street, Lefevre Terrace]
    rows: [Barton Terrace, Childers Street, Gover Street, Tynte Street, Archer Street, Ward Street]
  Hawker:
    at: -31.8886 138.4206
    postcode: 5434
    bearingDeg: 38
    blockM: [135, 170]
    columns:
      [
        Yappala Terrace,
        Wonoka Terrace,
        Elder Terrace,
        Chace View Terrace,
        Wirreanda Terrace,
        Druid Range Drive,
      ]
    rows: [Arkaba Street, Aroona Avenue, Wilpena Road, Cradock Road, Heysen Street, Leigh Creek Road]
  Quorn:
    at: -32.3472 138.0412
    postcode: 5433
    bearingDeg: 55
    blockM: [130, 150]
    columns: [Silo Road, Railway Terrace, First Street, Second Street, Third Street, South Terrace]
    rows:
      [East Terrace, Fifth Street, Sixth Street, Seventh Street, Eighth Street, Ninth Street, West Terrace]
  Port Augusta:
    at: -32.4965 137.7765
    postcode: 5700
    bearingDeg: 130
    blockM: [150, 200]
    columns: [Carlton Parade, Flinders Terrace, Stirling Road, Hospital Road, Seaview Road]
    rows: [Edinburgh Terrace, Howard Street, Gibson Street, Young Street, Marryatt Street, Commercial Road]
  Clare:
    at: -33.8335 138.6115
    postcode: 5453
    bearingDeg: -15
    blockM: [150, 220]
    columns: [Victoria Road, Strickland Street, Old North Road, Union Street]
    rows: [Farrell Flat Road, Lennon Street, Gleeson Street, Burton Street, Mill Street, Dominic Street]
  Melrose:
    at: -32.826 138.1895
    postcode: 5483
    bearingDeg: -35
    blockM: [120, 160]
    columns: [Joes Road, Stuart Street, Jacka Street]
    rows: [Whitby Street, Mount Street, Nott Street, Spratt Street]
  Orroroo:
    at: -32.734 138.6135
    postcode: 5431
    bearingDeg: 40
    blockM: [130, 170]
    columns: [First Street, Second Street, Third Street, South Terrace]
    rows: [East Terrace, Fourth Street, Fifth Street, Sixth Street, West Terrace]
  Blinman:
    at: -31.0938 138.6786
    postcode: 5730
    bearingDeg: -10
    blockM: [110, 170]
    columns: [West Terrace, Mine Road, Hancock Street]
    rows: [North Terrace, Patterson Street, South Terrace]
  Leigh Creek:
    at: -30.594 138.402
    postcode: 5731
    bearingDeg: 20
    blockM: [140, 170]
    columns: [Acacia Drive, Black Oak Drive, Coolibah Drive, Myall Street]
    rows: [Quandong Street, Mulga Road, Hakea Street, Cassia Street]
  Marree:
    at: -29.6485 138.0635
    postcode: 5733
    bearingDeg: -50
    blockM: [130, 190]
    columns: [First Street, Railway Terrace South, Railway Terrace North]
    rows: [Second Street, Third Street, Fourth Street, Fifth Street]
  Birdsville:
    at: -25.8985 139.3525
    postcode: 4482
    bearingDeg: 50
    blockM: [150, 200]
    columns: [Florence Street, Adelaide Street, Billabong Boulevard]
    rows: [Jardine Street, Graham Street, Frew Street, Burt Street]
