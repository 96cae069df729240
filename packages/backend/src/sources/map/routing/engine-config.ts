import { MAX_ROUTE_OPTIONS, MAX_THROUGH_POINTS } from '@motorway-traffic/shared'
import type { ValhallaConfig } from '@valhallajs/valhallajs'

export const MAX_SNAP_DISTANCE_M = 5000

// More than seven points anywhere on earth can add up to, so that one far away is refused as off the map.
const MAX_ROUTE_M = 150_000_000

const costingLimits = {
    max_distance: MAX_ROUTE_M,
    max_locations: MAX_THROUGH_POINTS + 2,
    max_matrix_distance: 0,
    max_matrix_location_pairs: 0,
}

const hierarchyLimits = (regionalM: number): ValhallaConfig => ({
    hierarchy_limits: {
        max_up_transitions: { 1: 400, 2: 100 },
        expand_within_distance: { 0: 100_000_000, 1: regionalM, 2: 5000 },
    },
})

/** Valhalla refuses to start without the settings of services that we never call, hence the zeros. */
export const engineConfig = (tilesFile: string): ValhallaConfig => ({
    // Its log would hold coordinates.
    logging: { type: '' },
    // An archive is mapped into memory and shared. From a folder, each thread would read and keep its own copies.
    mjolnir: { tile_extract: tilesFile },
    loki: {
        actions: ['route', 'trace_attributes', 'locate', 'tile'],
        use_connectivity: false,
        service_defaults: {
            radius: 0,
            minimum_reachability: 50,
            search_cutoff: MAX_SNAP_DISTANCE_M,
            node_snap_tolerance: 5,
            street_side_tolerance: 5,
            street_side_max_distance: 1000,
            heading_tolerance: 60,
            mvt_min_zoom_road_class: [7, 7, 7, 9, 10, 11, 12, 30],
            mvt_cache_min_zoom: 11,
            mvt_max_age: '0',
        },
    },
    thor: {
        bidirectional_astar: hierarchyLimits(20_000),
        unidirectional_astar: hierarchyLimits(100_000),
        costmatrix: hierarchyLimits(20_000),
    },
    meili: {
        mode: 'auto',
        customizable: [],
        default: {
            sigma_z: 4.07,
            gps_accuracy: 5,
            beta: 3,
            max_route_distance_factor: 5,
            max_route_time_factor: 5,
            max_search_radius: 100,
            breakage_distance: 100_000,
            interpolation_distance: 10,
            search_radius: 15,
            turn_penalty_factor: 200,
        },
        // Snapping is rare, so no thread keeps its grids.
        grid: { size: 50, cache_size: 0 },
    },
    service_limits: {
        auto: costingLimits,
        pedestrian: { ...costingLimits, min_multimodal_walking_distance: 0, max_multimodal_walking_distance: 0 },
        skadi: { max_shape: 0, min_resample: 0 },
        isochrone: { max_contours: 0, max_time_contour: 0, max_distance: 0, max_locations: 0, max_distance_contour: 0 },
        trace: {
            max_distance: MAX_ROUTE_M,
            max_shape: 1_000_000,
            max_gps_accuracy: 100,
            max_search_radius: 100,
            max_alternates: 0,
            max_alternates_shape: 0,
        },
        status: { allow_verbose: false },
        max_exclude_locations: 1_000_000,
        max_reachability: 100,
        max_radius: 25_000,
        max_timedep_distance: 0,
        max_alternates: MAX_ROUTE_OPTIONS,
        max_exclude_polygons_length: 0,
        max_exclude_polygons_vertices: 0,
        min_linear_cost_factor: 1,
        max_linear_cost_edges: 0,
    },
})
