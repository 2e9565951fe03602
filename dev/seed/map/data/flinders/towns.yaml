towns:
  Hawker: { at: -31.8886 138.4206, population: 300 }
  Leigh Creek: -30.593 138.403
  Melrose: -32.827 138.188
  Blinman: -31.094 138.678

villages:
  Wilpena: -31.529 138.611
  Parachilna: -31.132 138.396
  Cradock: -32.071 138.495
  Carrieton: -32.423 138.531
  Copley: -30.555 138.424
  Lyndhurst: -30.288 138.349
  Beltana: -30.814 138.41
  Nepabunna: -30.583 138.981
  Arkaroola: -30.312 139.335
  Booleroo Centre: -32.88 138.351
  Wirrabara: -33.034 138.268
  Port Germein: -33.02 138.005
  Georgetown: -33.36 138.393
  Yacka: -33.569 138.446
  Spalding: -33.499 138.608
  Snowtown: -33.784 138.214
  Redhill: -33.539 138.223
  Tarlee: -34.273 138.77
  Saddleworth: -34.084 138.78
  Hallett: -33.412 138.892
  Terowie: -33.15 138.92
  Oodla Wirra: -32.883 139.062

localities:
  Wilson: -32.0 138.355
  Gordon: -32.125 138.26
  Kanyaka: -32.078 138.29
  Hookina: -31.755 138.33
  Yappala: -31.855 138.368
  Wonoka: -31.805 138.447
  Arkaba: -31.705 138.535
  Willochra: -32.235 138.14
  Simmonston: -32.07 138.14
  Hammond: -32.523 138.313
  Oraparinna: -31.367 138.72
  Martins Well: -31.478 139.11
  Wirrealpa: -31.128 138.96
  Balcanoona: -30.533 139.303
  Farina: -30.075 138.277
  Waukaringa: -32.3 139.44
  Curnamona: -31.65 139.54

junctions:
  Giles Corner: -34.22 138.735
  Ucolta: -32.95 138.96
  Winninowie: -32.62 137.91
  Cradock turn-off: -31.915 138.412
  Wilpena turn-off: -31.525 138.645
  Brachina turn-off: -31.325 138.69
  Bunyeroo junction: -31.335 138.598
  Aroona turn-off: -31.332 138.586
  Wirrealpa junction: -30.98 139.33
